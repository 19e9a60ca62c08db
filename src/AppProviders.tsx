import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { getErrorText } from './lib/errors/errorText';
import { getErrorCode } from './lib/errors/smbError';
import { usePreference } from './state/preferences';
import { createQueryClient, invalidateOnEvents } from './state/queryClient';
import { AppDependencyContext, type AppDependencies } from './state/services';
import { ColorSchemeContext } from './ui/theme';
import { showToast, ToastHost } from './ui/Toast';

function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
      <ToastHost />
    </ColorSchemeContext>
  );
}

/** Gives `children` the services, the query cache and the theme. */
export function AppProviders({
  services,
  adapters,
  children,
}: AppDependencies & { children: ReactNode }): ReactElement {
  const dependencies = useMemo(() => ({ services, adapters }), [services, adapters]);
  const [queryClient] = useState(() =>
    createQueryClient((error) => {
      adapters.logError('A mutation failed', error);
      const { title, hint } = getErrorText(getErrorCode(error));
      showToast(`${title}. ${hint}`, 'error');
    }),
  );
  useEffect(() => invalidateOnEvents(queryClient, services.events), [queryClient, services]);

  return (
    <AppDependencyContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </QueryClientProvider>
    </AppDependencyContext>
  );
}
