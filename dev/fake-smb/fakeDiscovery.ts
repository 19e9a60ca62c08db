import type { DiscoverServers, DiscoveredServer, DiscoveryEvent } from '../../src/platform/smb';

/** mDNS browsing over a list of announcements. */
export class FakeDiscovery {
  /** When set, a browse that starts afterwards reports only this event. */
  failure: 'permissionDenied' | 'failed' | null = null;
  readonly listeners = new Set<(event: DiscoveryEvent) => void>();
  private readonly announcements = new Map<string, DiscoveredServer>();

  readonly discover: DiscoverServers = (listener) => {
    this.listeners.add(listener);
    void Promise.resolve().then(() => {
      if (!this.listeners.has(listener)) return;
      if (this.failure) listener({ type: this.failure });
      else this.announcements.forEach((server) => listener({ type: 'found', server }));
    });
    return () => void this.listeners.delete(listener);
  };

  announce({ name, host, port }: DiscoveredServer): void {
    this.announcements.set(name, { name, host, port });
    this.emit({ type: 'found', server: { name, host, port } });
  }

  withdraw(name: string): void {
    this.announcements.delete(name);
    this.emit({ type: 'lost', name });
  }

  private emit(event: DiscoveryEvent): void {
    if (!this.failure) this.listeners.forEach((listener) => listener(event));
  }
}
