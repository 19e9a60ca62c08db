import { SmbError } from '../../src/lib/errors/smbError';
import { DEFAULT_SMB_PORT } from '../../src/lib/servers/address';
import type { DiscoveredServer, SmbCredentials } from '../../src/platform/smb';
import { TEST_LOGIN } from '../testLogin';
import { FakeShare, type FakeFileList } from './fakeShare';

/** Every field may be changed at any time; the next request sees the change. */
export class FakeServer implements DiscoveredServer {
  port = DEFAULT_SMB_PORT;
  isOnline = true;
  allowsGuest = false;
  allowsShareEnumeration = true;
  readonly passwords = new Map<string, string>([[TEST_LOGIN.username, TEST_LOGIN.password]]);
  readonly shares = new Map<string, FakeShare>();

  constructor(
    readonly name: string,
    public host: string,
  ) {}

  addShare(name: string, files: FakeFileList = []): FakeShare {
    const share = new FakeShare();
    share.addFiles(files);
    this.shares.set(name, share);
    return share;
  }

  /** Share names are case-insensitive in SMB. */
  getShare(name: string): FakeShare {
    for (const [shareName, share] of this.shares) {
      if (shareName.toLowerCase() === name.toLowerCase()) return share;
    }
    throw new SmbError('notFound', `share "${name}" does not exist`);
  }

  verifyCredentials(credentials: SmbCredentials): void {
    const isValid = credentials.isGuest
      ? this.allowsGuest
      : this.passwords.get(credentials.username.toLowerCase()) === credentials.password;
    if (!isValid) throw new SmbError('authFailed');
  }
}
