import type { ServiceAdapters } from '../../platform/adapters';
import type { DiscoveredServer } from '../../platform/smb';

const ANNOUNCEMENT_TIMEOUT_MS = 3000;

/** Resolves to the current address of the mDNS service `serviceName`, or null when it is silent. */
export async function findAnnouncedServer(
  { smb, downloader }: Pick<ServiceAdapters, 'smb' | 'downloader'>,
  serviceName: string,
  signal: AbortSignal,
): Promise<DiscoveredServer | null> {
  let stopDiscovery = (): void => undefined;
  const announcement = new Promise<DiscoveredServer>((resolve) => {
    stopDiscovery = smb.discover((event) => {
      if (event.type === 'found' && event.server.name === serviceName) resolve(event.server);
    });
  });
  // A download may reconnect in the background, where JavaScript timers stop.
  const timeout = downloader.waitForDelay(ANNOUNCEMENT_TIMEOUT_MS, signal).then(() => null);
  try {
    return await Promise.race([announcement, timeout]);
  } finally {
    stopDiscovery();
  }
}
