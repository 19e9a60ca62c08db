import { CommonActions, NavigationContainer } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import { FakeVideoView } from '../../dev/fakes/FakeVideoView';
import type { NodeAdapters } from '../../dev/node/createNodeAdapters';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { NativeProviders } from '../../src/NativeProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParams } from '../../src/navigation/routes';
import type { PlatformAdapters } from '../../src/platform/adapters';
import type { Services } from '../../src/services/createServices';
import { addCleanup } from './cleanup';

export interface RenderedApp {
  services: Services;
  navigate<Name extends keyof RootStackParams>(name: Name, params?: RootStackParams[Name]): void;
  /** Unmounts the app and closes its services. Call `renderApp` again to relaunch it. */
  close(): Promise<void>;
}

function createPlatformAdapters(adapters: NodeAdapters): PlatformAdapters {
  return { VideoView: FakeVideoView, MapView: FakeMapView, ...adapters };
}

/**
 * Launches the whole app on the data of a test environment. The app opens and starts services of
 * its own, so those of `environment` are closed first.
 */
export async function renderApp(environment: {
  adapters: NodeAdapters;
  close?(): Promise<void>;
}): Promise<RenderedApp> {
  await environment.close?.();
  const onReady = jest.fn();
  const { unmount } = render(
    <App adapters={createPlatformAdapters(environment.adapters)} onReady={onReady} />,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  const [services] = onReady.mock.calls[0] as [Services];

  let isOpen = true;
  async function close(): Promise<void> {
    if (!isOpen) return;
    isOpen = false;
    unmount();
    await act(() => services.close());
  }
  addCleanup(close);
  return {
    services,
    close,
    navigate: (name, params) =>
      act(() => navigationRef.dispatch(CommonActions.navigate(name, params))),
  };
}

/** Renders one element inside the app's providers. The services are not started. */
export function renderWithServices(
  element: ReactElement,
  { services, adapters }: { services: Services; adapters: NodeAdapters },
): ReturnType<typeof render> {
  const platformAdapters = createPlatformAdapters(adapters);
  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <NativeProviders>
        <AppProviders services={services} adapters={platformAdapters}>
          <NavigationContainer ref={navigationRef}>{children}</NavigationContainer>
        </AppProviders>
      </NativeProviders>
    );
  }
  const result = render(element, { wrapper: Providers });
  addCleanup(result.unmount);
  return result;
}
