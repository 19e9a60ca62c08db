const DEFAULT_PORT = '8484';
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const LOCAL_HOST_PATTERN = /^([^.]+|[\d.]+|\[.*\]|.*\.(local|lan|home|internal|arpa|box))$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * Returns the base URL for a typed address, or null if it is invalid. Without a scheme or port, a
 * host on the home network gets HTTP and the server's default port, and any other host gets HTTPS.
 */
export function parseServerUrl(address: string): string | null {
  const text = address.normalize('NFKC').trim();
  const hasScheme = SCHEME_PATTERN.test(text);
  const url = parseUrl(hasScheme ? text : `http://${text}`);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    return null;
  }
  const path = url.pathname.replace(/\/+$/, '');
  const hasPort = /^[^/]*:\d+(\/|$)/.test(text);
  if (hasScheme || hasPort) return `${url.protocol}//${url.host}${path}`;
  return LOCAL_HOST_PATTERN.test(url.hostname)
    ? `http://${url.hostname}:${DEFAULT_PORT}${path}`
    : `https://${url.hostname}${path}`;
}

export function buildPairingLink(serverUrl: string, code: string): string {
  return `homereel://pair?url=${encodeURIComponent(serverUrl)}&code=${encodeURIComponent(code)}`;
}
