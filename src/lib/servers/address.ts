export const DEFAULT_SMB_PORT = 445;
const MAX_PORT = 65_535;
const MAX_ADDRESS_LENGTH = 2048;
const HOST_NAME_PATTERN = /^[^\s!"#$%&'()*+,/:;<=>?@[\\\]^`{|}~]{1,253}$/;
const IPV6_PATTERN = /^[\da-f]*:[\da-f]*:[\da-f:.]*(%[\w.-]+)?$/i;
const IPV4_PATTERN = /^[\d.]+$/;

export interface ServerAddress {
  host: string;
  port: number;
  /** The share and user that the typed address named, to prefill the next steps. */
  share: string | null;
  username: string | null;
}

export type AddressResult = { address: ServerAddress } | { error: string };

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    // A literal percent sign, as in a share named "100%".
    return segment;
  }
}

function splitHostAndPort(authority: string): { host: string; portText: string | undefined } {
  if (IPV6_PATTERN.test(authority)) return { host: authority, portText: undefined };
  const match = /^(?:\[(.+)\]|([^:]*))(?::(.*))?$/.exec(authority);
  return { host: match?.[1] ?? match?.[2] ?? '', portText: match?.[3] };
}

function isValidHost(host: string): boolean {
  if (IPV4_PATTERN.test(host)) {
    const octets = host.split('.');
    return octets.length === 4 && octets.every((octet) => octet !== '' && Number(octet) <= 255);
  }
  return HOST_NAME_PATTERN.test(host) || IPV6_PATTERN.test(host);
}

/** Accepts `nas`, `nas:1445`, `[fe80::1]:445`, `smb://user@nas/Media` and `\\nas\Media`. */
export function parseServerAddress(input: string): AddressResult {
  if (input.length > MAX_ADDRESS_LENGTH) return { error: 'That address is too long.' };
  const text = input.trim().replace(/^["“'](.*)["”']$/, '$1');
  if (text === '') return { error: 'Enter the name or IP address of your server.' };

  const scheme = /^([a-z]+):\/\//i.exec(text);
  if (scheme && !/^(smb|cifs)$/i.test(scheme[1] ?? '')) {
    return { error: `Homereel opens SMB shares. Enter the address without “${scheme[0]}”.` };
  }
  const segments = text.slice(scheme?.[0].length ?? 0).split(/[\\/]+/);
  const [authority = '', share] = segments.filter((segment) => segment !== '');
  const userEndIndex = authority.lastIndexOf('@');
  const { host, portText } = splitHostAndPort(authority.slice(userEndIndex + 1).normalize('NFKC'));

  if (!isValidHost(host)) return { error: 'That does not look like a server name or IP address.' };
  const port = portText === undefined ? DEFAULT_SMB_PORT : Number(portText);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    return { error: `The port must be a number from 1 to ${MAX_PORT}.` };
  }
  // A password after the colon is dropped, because the address becomes a route parameter.
  const [user] = authority.slice(0, Math.max(0, userEndIndex)).split(':');
  return {
    address: {
      host: host.toLowerCase().replace(/\.$/, ''),
      port,
      share: share === undefined ? null : scheme ? decodeSegment(share) : share,
      username: user ? decodeSegment(user).replace(';', '\\') : null,
    },
  };
}

export function isSameShareName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** The inverse of `parseServerAddress` for host and port; the default port is left out. */
export function formatServerAddress({ host, port }: Pick<ServerAddress, 'host' | 'port'>): string {
  if (port === DEFAULT_SMB_PORT) return host;
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
