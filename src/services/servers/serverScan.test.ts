import { createTestEnvironment } from '../../../test/support/createTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { probeHosts, startServerScan } from './serverScan';

async function scanUntil(adapters, isComplete) {
  let state;
  const stopScan = startServerScan(adapters, (nextState) => (state = nextState));
  await waitUntil(() => isComplete(state));
  stopScan();
  return state;
}

describe('startServerScan', () => {
  it('lists a host that answers the probe but does not announce itself', async () => {
    const { adapters, smb } = createTestEnvironment();
    adapters.network.wifiAddress = '192.168.1.9';
    smb.probePort = async (host) => host === '192.168.1.40';

    const { servers } = await scanUntil(adapters, (state) =>
      state.servers.some(({ serviceName }) => serviceName === null),
    );

    expect(servers).toContainEqual({ host: '192.168.1.40', port: 445, serviceName: null });
  });

  it('lists a host once when it both announces itself and answers the probe', async () => {
    const { adapters, smb } = createTestEnvironment();
    adapters.network.wifiAddress = '192.168.1.9';
    smb.discovery.announce({ name: 'Home NAS', host: '192.168.1.40', port: 445 });
    smb.probePort = jest.fn(async (host) => host === '192.168.1.40');

    const { servers } = await scanUntil(adapters, () => smb.probePort.mock.calls.length === 253);

    expect(servers).toEqual([{ host: '192.168.1.40', port: 445, serviceName: 'Home NAS' }]);
  });

  it('finds a host on the second pass when the first one was blocked', async () => {
    const { adapters, smb } = createTestEnvironment();
    adapters.network.wifiAddress = '192.168.1.9';
    smb.probePort = async () => false;
    const onChange = jest.fn();
    jest.useFakeTimers();
    const stopScan = startServerScan(adapters, onChange);
    await jest.advanceTimersByTimeAsync(5000);

    smb.probePort = async (host) => host === '192.168.1.40';
    await jest.advanceTimersByTimeAsync(6000);
    stopScan();
    jest.useRealTimers();

    expect(onChange.mock.lastCall[0].servers).toContainEqual({
      host: '192.168.1.40',
      port: 445,
      serviceName: null,
    });
  });

  it('probes nothing without a Wi-Fi address', async () => {
    const { adapters, smb } = createTestEnvironment();
    smb.discovery.announce({ name: 'Home NAS', host: 'nas.local', port: 445 });
    smb.probePort = jest.fn();

    await scanUntil(adapters, (state) => state.servers.length > 0);

    expect(smb.probePort).not.toHaveBeenCalled();
  });
});

describe('probeHosts', () => {
  it('starts at most 32 probes, and no further one after the abort', async () => {
    const controller = new AbortController();
    const probePort = jest.fn(async () => false);
    const hosts = Array.from({ length: 100 }, (_, index) => `127.0.0.${index + 1}`);

    const probing = probeHosts(
      { probePort },
      { hosts, port: 445, signal: controller.signal, onFound: jest.fn() },
    );
    controller.abort();
    await probing;

    expect(probePort).toHaveBeenCalledTimes(32);
  });
});
