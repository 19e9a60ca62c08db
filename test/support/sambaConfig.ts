import { userInfo } from 'node:os';
import path from 'node:path';

/** Parameters of smb.conf, by their own names. */
export type SambaParameters = Record<string, string>;

export type SambaDialect = 'SMB2_02' | 'SMB2_10' | 'SMB3_00' | 'SMB3_02' | 'SMB3_11';

export interface SambaShareOptions {
  /** An existing directory to serve. Default: a new, empty one. */
  directory?: string;
  requiresEncryption?: boolean;
  allowsGuest?: boolean;
  /** Makes the share refuse the test login. */
  refusesLogin?: boolean;
  /** Makes the share writable, and logs every open and modification for `readAuditLog`. */
  isAudited?: boolean;
  parameters?: SambaParameters;
}

export interface SambaOptions {
  /** Default: one share named `Media`. */
  shares?: Record<string, SambaShareOptions>;
  /** The only dialect that the server accepts. */
  dialect?: SambaDialect;
  requiresSigning?: boolean;
  requiresEncryption?: boolean;
  mapToGuest?: 'Never' | 'Bad User' | 'Bad Password';
  parameters?: SambaParameters;
}

const STATE_DIRECTORY_PARAMETERS = {
  'private dir': 'private',
  'lock directory': 'lock',
  'state directory': 'state',
  'cache directory': 'cache',
  'pid directory': 'pid',
  'ncalrpc dir': 'ncalrpc',
};

export const STATE_DIRECTORY_NAMES = Object.values(STATE_DIRECTORY_PARAMETERS);

const AUDIT_PARAMETERS: SambaParameters = {
  'read only': 'no',
  'vfs objects': 'full_audit',
  'full_audit:syslog': 'false',
  'full_audit:prefix': 'audit',
  'full_audit:success':
    'create_file mkdirat renameat unlinkat pwrite pwrite_send ftruncate fntimes',
  'full_audit:failure':
    'create_file mkdirat renameat unlinkat pwrite pwrite_send ftruncate fntimes',
};

export function getShareDirectory(
  rootDirectory: string,
  name: string,
  share?: SambaShareOptions,
): string {
  return share?.directory ?? path.join(rootDirectory, 'shares', name);
}

function formatSection(name: string, parameters: SambaParameters): string {
  return [
    `[${name}]`,
    ...Object.entries(parameters).map(([key, value]) => `${key} = ${value}`),
    '',
  ].join('\n');
}

export function formatSambaConfig(
  rootDirectory: string,
  port: number,
  options: SambaOptions,
): string {
  const shares = Object.entries(options.shares ?? {});
  const hasGuestShare = shares.some(([, share]) => share.allowsGuest);
  const globalSection = formatSection('global', {
    ...Object.fromEntries(
      Object.entries(STATE_DIRECTORY_PARAMETERS).map(([key, name]) => [
        key,
        path.join(rootDirectory, name),
      ]),
    ),
    'server role': 'standalone server',
    'netbios name': 'TESTNAS',
    interfaces: '127.0.0.1',
    'bind interfaces only': 'yes',
    'smb ports': String(port),
    'disable netbios': 'yes',
    'multicast dns register': 'no',
    'server multi channel support': 'no',
    'load printers': 'no',
    'disable spoolss': 'yes',
    'printcap name': '/dev/null',
    'usershare path': '',
    'log file': path.join(rootDirectory, 'log.smbd'),
    'log level': '1',
    'max log size': '0',
    // Samba needs a system account behind each login, so both map to the current one.
    'username map': path.join(rootDirectory, 'users.map'),
    'guest account': userInfo().username,
    'map to guest': options.mapToGuest ?? (hasGuestShare ? 'Bad User' : 'Never'),
    ...(options.dialect && {
      'server min protocol': options.dialect,
      'server max protocol': options.dialect,
    }),
    ...(options.requiresSigning && { 'server signing': 'mandatory' }),
    ...(options.requiresEncryption && { 'server smb encrypt': 'required' }),
    ...options.parameters,
  });
  const shareSections = shares.map(([name, share]) =>
    formatSection(name, {
      path: getShareDirectory(rootDirectory, name, share),
      'guest ok': share.allowsGuest ? 'yes' : 'no',
      ...(share.requiresEncryption && { 'server smb encrypt': 'required' }),
      ...(share.refusesLogin && { 'invalid users': userInfo().username }),
      ...(share.isAudited && AUDIT_PARAMETERS),
      ...share.parameters,
    }),
  );
  return [globalSection, ...shareSections].join('\n');
}
