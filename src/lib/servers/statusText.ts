import type { Server } from '../../db/schema/servers';

export const SERVER_STATUS_LABELS: Record<Server['status'], string> = {
  online: 'Online',
  offline: 'Offline',
  authFailed: 'Password needed',
};

export function formatAccount({
  isGuest,
  username,
  domain,
}: Pick<Server, 'isGuest' | 'username' | 'domain'>): string {
  if (isGuest || username === null) return 'Guest';
  return domain === null ? username : `${domain}\\${username}`;
}
