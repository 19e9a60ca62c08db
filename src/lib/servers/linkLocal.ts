/** An interface assigns itself such an IPv4 address when no router gives it one. */
export function isLinkLocalAddress(ipv4Address: string): boolean {
  return ipv4Address.startsWith('169.254.');
}
