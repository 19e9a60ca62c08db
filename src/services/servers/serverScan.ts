import { listSubnetHosts } from '../../lib/servers/subnet';
import type { ServiceAdapters } from '../../platform/adapters';
import { DEFAULT_SMB_PORT } from '../../lib/servers/address';
import type { DiscoveryEvent, SmbClient } from '../../platform/smb';

const PROBE_CONCURRENCY = 32;
const PROBE_TIMEOUT_MS = 700;
/** After this long the scan counts as finished, although mDNS browsing continues. */
const SCAN_DURATION_MS = 10_000;

export interface FoundServer {
  host: string;
  port: number;
  /** Null for a host that only answered the port probe. */
  serviceName: string | null;
}

export interface ScanState {
  status: 'scanning' | 'finished' | 'permissionDenied';
  servers: FoundServer[];
}

export const INITIAL_SCAN_STATE: ScanState = { status: 'scanning', servers: [] };

interface ProbeRequest {
  hosts: string[];
  port: number;
  signal: AbortSignal;
  onFound(host: string): void;
}

export async function probeHosts(
  smb: SmbClient,
  { hosts, port, signal, onFound }: ProbeRequest,
): Promise<void> {
  const remainingHosts = [...hosts];
  async function runWorker(): Promise<void> {
    for (
      let host = remainingHosts.shift();
      host && !signal.aborted;
      host = remainingHosts.shift()
    ) {
      if (await smb.probePort(host, port, PROBE_TIMEOUT_MS)) onFound(host);
    }
  }
  await Promise.all(Array.from({ length: PROBE_CONCURRENCY }, runWorker));
}

/** An announcement replaces the earlier one of its service, and a probe result for its host. */
function addServer(servers: FoundServer[], found: FoundServer): FoundServer[] {
  const index = servers.findIndex((server) =>
    found.serviceName !== null && server.serviceName !== null
      ? server.serviceName === found.serviceName
      : server.host === found.host,
  );
  if (index === -1) return [...servers, found];
  return found.serviceName === null
    ? servers
    : servers.map((server, serverIndex) => (serverIndex === index ? found : server));
}

/**
 * Browses mDNS, and probes the device's own /24 for Windows PCs, which do not announce SMB.
 * Returns the function that stops both.
 */
export function startServerScan(
  { smb, network, logError }: Pick<ServiceAdapters, 'smb' | 'network' | 'logError'>,
  onChange: (state: ScanState) => void,
): () => void {
  const controller = new AbortController();
  let state = INITIAL_SCAN_STATE;

  function updateState(changes: Partial<ScanState>): void {
    state = { ...state, ...changes };
    if (!controller.signal.aborted) onChange(state);
  }

  function handleEvent(event: DiscoveryEvent): void {
    if (event.type === 'found') {
      const { host, port, name } = event.server;
      updateState({ servers: addServer(state.servers, { host, port, serviceName: name }) });
    } else if (event.type === 'lost') {
      updateState({
        servers: state.servers.filter(({ serviceName }) => serviceName !== event.name),
      });
    } else if (event.type === 'permissionDenied') {
      updateState({ status: 'permissionDenied' });
    }
  }

  function addProbedHost(host: string): void {
    updateState({
      servers: addServer(state.servers, { host, port: DEFAULT_SMB_PORT, serviceName: null }),
    });
  }

  function probeSubnet(): void {
    const { signal } = controller;
    network
      .getWifiAddress()
      .then((address) =>
        probeHosts(smb, {
          hosts: listSubnetHosts(address),
          port: DEFAULT_SMB_PORT,
          signal,
          onFound: addProbedHost,
        }),
      )
      .catch((error: unknown) => logError('Probing the subnet failed', error));
  }

  updateState({});
  const stopDiscovery = smb.discover(handleEvent);
  probeSubnet();
  const timer = setTimeout(() => {
    if (state.status === 'scanning') updateState({ status: 'finished' });
    // On a first launch, iOS fails every probe until the user has answered its permission alert.
    probeSubnet();
  }, SCAN_DURATION_MS);

  return () => {
    controller.abort();
    clearTimeout(timer);
    stopDiscovery();
  };
}
