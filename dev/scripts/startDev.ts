// Starts Expo and the sync server. Arguments are passed to `expo start`.
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { Resolver } from 'node:dns/promises';
import { getVirtualEnvProgram, serverDirectory } from './serverPaths';

const DNS_TIMEOUT_MS = 1500;
/** Skips every request to Expo's hosts. Headless mode also turns off Expo's key commands. */
const EXPO_OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const serverProgram = getVirtualEnvProgram('homereel-server');

async function isExpoReachable(): Promise<boolean> {
  if (process.env.EXPO_OFFLINE === '1') return false;
  const resolver = new Resolver({ timeout: DNS_TIMEOUT_MS, tries: 1 });
  return resolver.resolve4('api.expo.dev').then(
    () => true,
    () => false,
  );
}

const serverCommand: ConcurrentlyCommandInput = {
  command: `"${serverProgram}" serve`,
  cwd: serverDirectory,
  env: {
    HOMEREEL_DATA_DIR: '.data',
    // The browser preview has another origin than the server. A phone sends no origin.
    HOMEREEL_CORS_ORIGIN_REGEX: String.raw`http://(localhost|127\.0\.0\.1):\d+`,
    ...process.env,
  },
};

async function startDevelopment(): Promise<void> {
  const appCommand: ConcurrentlyCommandInput = {
    command: 'expo start dev --dev-client {@}',
    env: { ...(!(await isExpoReachable()) && EXPO_OFFLINE_ENV), ...process.env },
  };
  const isServerInstalled = spawnSync(serverProgram, ['--help']).status === 0;
  if (!isServerInstalled) {
    console.warn(
      'The sync server is not installed, so only the app starts. To install it, run: npm run server:install',
    );
  }

  const { commands, result } = concurrently(
    isServerInstalled ? [appCommand, serverCommand] : [appCommand],
    { raw: true, successCondition: 'command-0', additionalArguments: process.argv.slice(2) },
  );
  // Expo reads Ctrl-C as a key press and exits, so no signal reaches the server from the terminal.
  const [app, server] = commands;
  app?.close.subscribe(() => server?.kill());
  await result.catch(() => (process.exitCode = 1));
}

void startDevelopment();
