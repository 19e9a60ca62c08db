import { AppState } from 'react-native';
import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';
import { isLinkLocalAddress } from '../../lib/servers/linkLocal';
import type { DiscoveredServer, DiscoverServers } from '../smb';

/** `kDNSServiceErr_PolicyDenied`. iOS also reports it while its permission alert is open. */
const POLICY_DENIED_CODE = -65570;
/** The check advertises its type, so it must not be `smb`. Both are in `NSBonjourServices`. */
const ACCESS_CHECK_OPTIONS = { type: 'homereel', protocol: 'tcp', timeout: 2 };

/** Prefers an address, because Android before version 12 cannot resolve a `.local` name. */
function describeServer({ name, host, port, ipv4 }: Service): DiscoveredServer {
  const address = ipv4.find((candidate) => !isLinkLocalAddress(candidate)) ?? ipv4[0];
  return { name, host: address ?? host.replace(/\.$/, ''), port };
}

function isSystemAlertOpen(): boolean {
  return AppState.currentState === 'inactive';
}

/** Each call has its own `Zeroconf`, and the library runs one independent scan per instance. */
export const discoverServers: DiscoverServers = (listener) => {
  const zeroconf = new Zeroconf();
  let isStopped = false;

  function startScan(): void {
    zeroconf.scan({ type: 'smb', protocol: 'tcp' });
  }

  /** An error ends the scan, so it starts again when the user allows access. */
  async function waitForPermission(): Promise<void> {
    const wasAlertOpen = isSystemAlertOpen();
    const access = await zeroconf.checkLocalNetworkAccess(ACCESS_CHECK_OPTIONS).catch(() => null);
    if (isStopped) return;
    if (access === 'granted') startScan();
    else if (access !== null && (wasAlertOpen || isSystemAlertOpen())) await waitForPermission();
    else listener({ type: 'permissionDenied' });
  }

  function handleError({ code, serviceName }: ZeroconfError): void {
    // One service failed to resolve, and the scan continues.
    if (serviceName !== undefined) return;
    if (code === POLICY_DENIED_CODE) void waitForPermission();
    else listener({ type: 'failed' });
  }

  zeroconf.on('resolved', (service) =>
    listener({ type: 'found', server: describeServer(service) }),
  );
  zeroconf.on('remove', (name) => listener({ type: 'lost', name }));
  zeroconf.on('error', handleError);
  startScan();

  return () => {
    isStopped = true;
    zeroconf.removeDeviceListeners();
    zeroconf.stop();
  };
};
