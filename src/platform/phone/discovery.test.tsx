import { AppState } from 'react-native';
import {
  emitScanEvent,
  failScans,
  NAS_SERVICE,
  nativeZeroconf,
  POLICY_DENIED_ERROR,
} from '../../../test/support/phone/nativeZeroconf';
import { waitUntil } from '../../../test/support/waitUntil';
import { discoverServers } from './discovery';

function startDiscovery() {
  const events = [];
  return { events, stop: discoverServers((event) => events.push(event)) };
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('browses for SMB services', () => {
  startDiscovery();
  expect(nativeZeroconf.scan.mock.calls[0].slice(1, 4)).toEqual(['smb', 'tcp', 'local.']);
});

it.each([
  [['fe80::1', '192.168.1.20'], '192.168.1.20'],
  [['169.254.7.7', '192.168.1.20'], '192.168.1.20'],
  [['169.254.7.7'], '169.254.7.7'],
  [['fe80::1'], 'nas.local'],
])('reports a service at %j as host %s', (addresses, host) => {
  const { events } = startDiscovery();
  emitScanEvent('Resolved', { ...NAS_SERVICE, addresses });
  expect(events).toEqual([{ type: 'found', server: { name: 'Home NAS', host, port: 445 } }]);
});

it('keeps one listener running when another stops', () => {
  const [first, second] = [startDiscovery(), startDiscovery()];
  first.stop();
  emitScanEvent('Remove', { name: 'Home NAS' });
  expect([first.events, second.events]).toEqual([[], [{ type: 'lost', name: 'Home NAS' }]]);
  expect(nativeZeroconf.activeScanIds.size).toBe(1);
});

it('ignores a single service that fails to resolve', () => {
  const { events } = startDiscovery();
  emitScanEvent('Error', { code: 'TIMEOUT', domain: 'RNZeroconf', serviceName: 'Printer' });
  expect(events).toEqual([]);
});

it('reports a scan that fails', () => {
  const { events } = startDiscovery();
  failScans({ code: 0, domain: 'NsdManager' });
  expect(events).toEqual([{ type: 'failed' }]);
});

it('confirms a denial without advertising an SMB service', async () => {
  const { events } = startDiscovery();
  failScans(POLICY_DENIED_ERROR);
  await waitUntil(() => events.length > 0);
  expect(events).toEqual([{ type: 'permissionDenied' }]);
  expect(nativeZeroconf.checkLocalNetworkAccess.mock.calls[0][0]).toBe('_homereel._tcp');
});

it('waits while the permission alert is open, and scans again when access is allowed', async () => {
  AppState.currentState = 'inactive';
  nativeZeroconf.checkLocalNetworkAccess
    .mockResolvedValueOnce('denied')
    .mockResolvedValue('granted');
  const { events } = startDiscovery();
  failScans(POLICY_DENIED_ERROR);
  await waitUntil(() => nativeZeroconf.activeScanIds.size === 1);
  expect(events).toEqual([]);
});

it('does not scan again after it was stopped during the permission check', async () => {
  nativeZeroconf.checkLocalNetworkAccess.mockResolvedValue('granted');
  const { stop } = startDiscovery();
  failScans(POLICY_DENIED_ERROR);
  stop();
  await new Promise((resolve) => setTimeout(resolve));
  expect(nativeZeroconf.activeScanIds.size).toBe(0);
});
