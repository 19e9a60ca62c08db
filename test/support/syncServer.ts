import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { findFreePort } from '../../dev/node/findFreePort';
import { installWebSocket } from '../../dev/node/installWebSocket';
import { getVirtualEnvProgram } from '../../dev/scripts/serverPaths';
import type { SyncService } from '../../src/services/sync/syncService';
import { addCleanup, createTemporaryDirectory } from './cleanup';
import { waitUntil } from './waitUntil';

const SERVER_PROGRAM = getVirtualEnvProgram('homereel-server');
const CODE_PATTERN = /Pairing code: (\S+)/;

/** The real server from server/.venv, on loopback and SQLite. */
export class SyncServer {
  readonly dataDirectory = createTemporaryDirectory();
  readonly url: string;
  private readonly env: NodeJS.ProcessEnv;
  private startupCode: string | undefined;
  private killProcess = async (): Promise<unknown> => undefined;

  constructor(
    readonly port: number,
    settings: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    const inherited = Object.entries(process.env).filter(
      ([name]) => name !== 'DATABASE_URL' && !name.startsWith('HOMEREEL_'),
    );
    const env = { ...Object.fromEntries(inherited), HOMEREEL_DATA_DIR: this.dataDirectory };
    this.env = { NODE_ENV: 'test', ...env, ...settings };
    addCleanup(() => this.stop());
  }

  async start(): Promise<void> {
    const child = spawn(SERVER_PROGRAM, ['serve', '--port', String(this.port)], { env: this.env });
    const exit = once(child, 'exit');
    this.killProcess = async () => child.kill('SIGKILL') && exit;
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));
    await waitUntil(() => child.exitCode !== null || output.includes('startup complete'));
    if (child.exitCode !== null) throw new Error(`homereel-server exited: ${output}`);
    this.startupCode = CODE_PATTERN.exec(output)?.[1];
  }

  /** Sends SIGKILL. `start` may follow. */
  async stop(): Promise<void> {
    await this.killProcess();
  }

  /** Resolves to the code printed at the first start, then to codes of `homereel-server pair`. */
  async issueCode(): Promise<string> {
    const { startupCode } = this;
    this.startupCode = undefined;
    if (startupCode) return startupCode;
    const { stdout } = await promisify(execFile)(SERVER_PROGRAM, ['pair'], { env: this.env });
    return CODE_PATTERN.exec(stdout)?.[1] ?? '';
  }

  /** Pairs an app and waits for its first exchange. `serverUrl` may be that of a proxy. */
  async pairApp(sync: SyncService, deviceName: string, serverUrl = this.url): Promise<void> {
    await sync.pairDevice({ serverUrl, code: await this.issueCode(), deviceName });
    await sync.synchronize();
  }
}

/** `settings` are environment variables. The server is stopped with the other cleanups. */
export async function startSyncServer(settings: Record<string, string> = {}): Promise<SyncServer> {
  if (!existsSync(SERVER_PROGRAM)) {
    throw new Error(`${SERVER_PROGRAM} does not exist; run "npm run server:install"`);
  }
  installWebSocket();
  const server = new SyncServer(await findFreePort(), settings);
  await server.start();
  return server;
}
