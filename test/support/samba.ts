import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { connect } from 'node:net';
import { userInfo } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../dev/node/findFreePort';
import { TEST_LOGIN } from '../../dev/testLogin';
import { addCleanup, createTemporaryDirectory } from './cleanup';
import {
  formatSambaConfig,
  getShareDirectory,
  STATE_DIRECTORY_NAMES,
  type SambaOptions,
} from './sambaConfig';
import { waitUntil } from './waitUntil';

const HOST = '127.0.0.1';
// smbd is in sbin, which an ordinary user's PATH lacks.
const SAMBA_ENVIRONMENT = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin:/usr/local/sbin` };

function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

function signalProcessGroup(processGroupId: number, signal: NodeJS.Signals): void {
  try {
    process.kill(-processGroupId, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

/** A private Samba server on loopback that accepts `TEST_LOGIN`. */
export class Samba {
  readonly host = HOST;
  private readonly rootDirectory = createTemporaryDirectory();
  private readonly configPath = path.join(this.rootDirectory, 'smb.conf');
  private smbd: ChildProcess | null = null;

  constructor(
    readonly port: number,
    private readonly options: SambaOptions,
  ) {
    for (const name of STATE_DIRECTORY_NAMES) fs.mkdirSync(path.join(this.rootDirectory, name));
    for (const name of Object.keys(options.shares ?? {}))
      fs.mkdirSync(this.getPath('', name), { recursive: true });
    fs.writeFileSync(
      path.join(this.rootDirectory, 'users.map'),
      `${userInfo().username} = ${TEST_LOGIN.username}\n`,
    );
    fs.writeFileSync(this.configPath, formatSambaConfig(this.rootDirectory, port, options));
    this.setPassword(TEST_LOGIN.password);
    addCleanup(() => this.kill());
  }

  /** The name of the first share, which is the default of every `share` parameter. */
  get shareName(): string {
    return Object.keys(this.options.shares ?? {})[0] ?? '';
  }

  /** The local path of a file or directory on a share. */
  getPath(relativePath = '', share = this.shareName): string {
    return path.join(
      getShareDirectory(this.rootDirectory, share, this.options.shares?.[share]),
      relativePath,
    );
  }

  /** The URL that the diagnostic CLI takes. `port` may be that of a delay proxy. */
  getUrl(relativePath = '', port = this.port): string {
    const encodedPath = path.posix
      .join(this.shareName, relativePath)
      .split('/')
      .map(encodeURIComponent)
      .join('/');
    return `smb://${TEST_LOGIN.username}@${this.host}:${port}/${encodedPath}`;
  }

  /** Creates missing parents and returns the local path. */
  writeFile(
    relativePath: string,
    content: Uint8Array | string = relativePath,
    share = this.shareName,
  ): string {
    const filePath = this.getPath(relativePath, share);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
    return filePath;
  }

  /** Applies to new connections; call `restart` to end the existing ones. */
  setPassword(password: string): void {
    execFileSync(
      'pdbedit',
      ['-s', this.configPath, '--create', '--password-from-stdin', '--user', userInfo().username],
      {
        input: `${password}\n${password}\n`,
        env: SAMBA_ENVIRONMENT,
        stdio: 'pipe',
      },
    );
  }

  /** The entries of audited shares, each in the form `operation|result|arguments…`. */
  readAuditLog(): string[] {
    return Array.from(this.readLog().matchAll(/^\s*audit\|(.*)$/gm), ([, entry]) => entry ?? '');
  }

  async start(): Promise<void> {
    // smbd exits when its standard input closes, so it cannot outlive this process.
    const smbd = spawn(
      'smbd',
      [
        '--daemon',
        '--foreground',
        '--no-process-group',
        '-s',
        this.configPath,
        '-l',
        this.rootDirectory,
      ],
      {
        detached: true,
        env: SAMBA_ENVIRONMENT,
        stdio: ['pipe', 'ignore', 'ignore'],
      },
    );
    await once(smbd, 'spawn');
    this.smbd = smbd;
    await waitUntil(() => {
      if (smbd.exitCode !== null)
        throw new Error(`smbd exited with code ${smbd.exitCode}:\n${this.readLog()}`);
      return isPortOpen(this.port);
    });
  }

  /** Shuts the server down in order. `start` brings it back on the same port. */
  stop(): Promise<void> {
    return this.terminate('SIGTERM');
  }

  kill(): Promise<void> {
    return this.terminate('SIGKILL');
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  private async terminate(signal: NodeJS.Signals): Promise<void> {
    const { smbd } = this;
    if (smbd?.pid === undefined) return;
    this.smbd = null;
    signalProcessGroup(smbd.pid, signal);
    await waitUntil(() => smbd.exitCode !== null || smbd.signalCode !== null);
    signalProcessGroup(smbd.pid, 'SIGKILL');

    // Share enumeration starts this daemon in a process group of its own.
    const pidFilePath = path.join(this.rootDirectory, 'pid', 'samba-dcerpcd.pid');
    const daemonPid = fs.existsSync(pidFilePath)
      ? parseInt(fs.readFileSync(pidFilePath, 'utf8'), 10)
      : 0;
    if (daemonPid > 1) signalProcessGroup(daemonPid, 'SIGKILL');
    for (const name of ['samba-dcerpcd.pid', 'smbd.pid']) {
      fs.rmSync(path.join(this.rootDirectory, 'pid', name), { force: true });
    }
    await waitUntil(async () => !(await isPortOpen(this.port)));
  }

  private readLog(): string {
    const logPath = path.join(this.rootDirectory, 'log.smbd');
    return fs.existsSync(logPath) ? fs.readFileSync(logPath, 'utf8') : '';
  }
}

/** Starts a server on a free port. It is stopped and deleted with the other cleanups. */
export async function startSamba(options: SambaOptions = {}): Promise<Samba> {
  const samba = new Samba(await findFreePort(), { shares: { Media: {} }, ...options });
  await samba.start();
  return samba;
}
