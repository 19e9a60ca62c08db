const PRIVATE_ADDRESS_PATTERN = /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const HOST_COUNT = 254;

/** The other hosts of the /24 around `ownAddress`; empty unless that is a private IPv4 address. */
export function listSubnetHosts(ownAddress: string | null): string[] {
  if (ownAddress === null || !PRIVATE_ADDRESS_PATTERN.test(ownAddress)) return [];
  const prefix = ownAddress.slice(0, ownAddress.lastIndexOf('.'));
  return Array.from({ length: HOST_COUNT }, (_, index) => `${prefix}.${index + 1}`).filter(
    (host) => host !== ownAddress,
  );
}
