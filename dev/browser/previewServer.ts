import { spawn } from 'node:child_process';
import path from 'node:path';
import { addCleanup } from '../../test/support/cleanup';
import { waitUntil } from '../../test/support/waitUntil';
import { findFreePort } from '../node/findFreePort';

const START_TIMEOUT_MS = 180_000;

/** Starts Metro and resolves to its URL. It is stopped with the other cleanups. */
export async function startPreviewServer(port?: number): Promise<string> {
  const serverPort = port ?? (await findFreePort());
  const server = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      path.join(__dirname, '..'),
      '--dev-client',
      '--port',
      String(serverPort),
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  addCleanup(() => server.kill());
  const url = `http://localhost:${serverPort}`;
  await waitUntil(() => {
    if (server.exitCode !== null)
      throw new Error(`expo start ended with exitCode ${server.exitCode}`);
    return fetch(`${url}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  }, START_TIMEOUT_MS);
  return url;
}
