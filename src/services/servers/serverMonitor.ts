import { selectServers } from '../../db/queries/servers';
import type { Server } from '../../db/schema/servers';
import type { ServerDependencies } from './sessionPool';

const OFFLINE_CHECK_INTERVAL_MS = 20_000;

/**
 * Checks every server on launch, on foreground and when the network changes, and offline servers
 * at an interval. Returns the function that stops it.
 */
export function startServerMonitor(
  { adapters, database }: ServerDependencies,
  checkServer: (serverId: number) => Promise<unknown>,
): () => void {
  function checkServers(statuses: Server['status'][]): void {
    selectServers(database)
      .then((servers) => servers.filter((server) => statuses.includes(server.status)))
      .then((servers) => Promise.all(servers.map((server) => checkServer(server.id))))
      .catch((error: unknown) => adapters.logError('Checking the servers failed', error));
  }

  const checkAllServers = (): void => checkServers(['online', 'offline']);
  const unsubscribeFromNetwork = adapters.network.subscribe(checkAllServers);
  const unsubscribeFromLifecycle = adapters.lifecycle.subscribe((isInForeground) => {
    if (!isInForeground) return;
    adapters.smb
      .resumeAfterSuspension()
      .then(checkAllServers)
      .catch((error: unknown) => adapters.logError('Resuming the SMB core failed', error));
  });
  const interval = setInterval(() => {
    if (adapters.lifecycle.isInForeground()) checkServers(['offline']);
  }, OFFLINE_CHECK_INTERVAL_MS);
  checkAllServers();

  return () => {
    clearInterval(interval);
    unsubscribeFromLifecycle();
    unsubscribeFromNetwork();
  };
}
