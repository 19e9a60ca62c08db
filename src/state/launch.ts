import { useEffect, useState } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import { createServices, type Services } from '../services/createServices';

interface LaunchedApp {
  services: Services;
  /** True when there is no saved server and no download of a removed one. */
  needsOnboarding: boolean;
}

type LaunchState =
  { status: 'launching' } | { status: 'failed' } | ({ status: 'ready' } & LaunchedApp);

// The services outlive the views: Android unmounts the app when its task is removed, while a
// download keeps the process running.
const servicesByAdapters = new WeakMap<PlatformAdapters, Promise<Services>>();

async function startServices(adapters: PlatformAdapters): Promise<Services> {
  const services = await createServices(adapters);
  try {
    await services.start();
    return services;
  } catch (error) {
    await services.close();
    throw error;
  }
}

async function launchApp(adapters: PlatformAdapters): Promise<LaunchedApp> {
  const startup = servicesByAdapters.get(adapters) ?? startServices(adapters);
  servicesByAdapters.set(adapters, startup);
  startup.catch(() => servicesByAdapters.delete(adapters));

  const services = await startup;
  const hasServers = (await services.servers.listServers()).length > 0;
  const needsOnboarding = !hasServers && (await services.downloads.getUsedByteCount()) === 0;
  return { services, needsOnboarding };
}

/** Opens and starts the services while `loadAssets` runs. */
export function useLaunch(
  adapters: PlatformAdapters,
  loadAssets: () => Promise<void>,
): LaunchState {
  const [state, setState] = useState<LaunchState>({ status: 'launching' });

  useEffect(() => {
    Promise.all([launchApp(adapters), loadAssets()]).then(
      ([app]) => setState({ status: 'ready', ...app }),
      (error: unknown) => {
        adapters.logError('The launch failed', error);
        setState({ status: 'failed' });
      },
    );
  }, [adapters, loadAssets]);

  return state;
}
