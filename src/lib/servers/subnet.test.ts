import { listSubnetHosts } from './subnet';

it('lists the /24 without the network, broadcast and own addresses', () => {
  const hosts = listSubnetHosts('192.168.4.20');
  expect([hosts.length, hosts[0], hosts.at(-1)]).toEqual([253, '192.168.4.1', '192.168.4.254']);
  expect(hosts).not.toContain('192.168.4.20');
});

it.each([null, '0.0.0.0', '203.0.113.7', '172.32.0.5', '100.64.0.9', 'fd00::5'])(
  'lists no host for %s',
  (address) => {
    expect(listSubnetHosts(address)).toEqual([]);
  },
);
