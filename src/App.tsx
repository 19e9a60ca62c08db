import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './AppProviders';
import { NativeProviders } from './NativeProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/adapters';
import { CrashScreen, LaunchFailureScreen } from './screens/recovery/RecoveryScreens';
import type { Services } from './services/createServices';
import { useLaunch } from './state/launch';
import { loadFonts } from './ui/fonts';

interface AppProps {
  adapters: PlatformAdapters;
  /** Called when the first screen has rendered. */
  onReady?(services: Services): void;
}

function LaunchAttempt({
  adapters,
  onReady,
  onRetry,
}: AppProps & { onRetry(): void }): ReactElement | null {
  const launch = useLaunch(adapters, loadFonts);

  useEffect(() => {
    if (launch.status !== 'launching') hideSplashScreen();
  }, [launch.status]);

  if (launch.status === 'launching') return null;
  if (launch.status === 'failed') return <LaunchFailureScreen onRetry={onRetry} />;
  return (
    <AppProviders services={launch.services} adapters={adapters}>
      <RootNavigator
        initialRouteName={launch.needsOnboarding ? 'Servers' : 'Tabs'}
        onReady={() => onReady?.(launch.services)}
      />
    </AppProviders>
  );
}

export function App(props: AppProps): ReactElement {
  const { display, logError } = props.adapters;
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    display
      .setOrientationLock('default')
      .catch((error: unknown) => logError('Locking the orientation failed', error));
  }, [display, logError]);

  return (
    <NativeProviders>
      <ErrorBoundary
        onError={(error) => logError('Rendering failed', error)}
        fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRetry={resetErrorBoundary} />}
      >
        <LaunchAttempt
          key={attemptIndex}
          {...props}
          onRetry={() => setAttemptIndex(attemptIndex + 1)}
        />
      </ErrorBoundary>
    </NativeProviders>
  );
}
