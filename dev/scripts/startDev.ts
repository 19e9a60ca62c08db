// Starts Expo and the sync server. Arguments are passed to `expo start`.
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { getVirtualEnvProgram, serverDirectory } from './serverPaths';

const serverProgram = getVirtualEnvProgram('homereel-server');

const appCommand: ConcurrentlyCommandInput = {
  command: 'expo start dev --dev-client {@}',
  // A development build needs nothing from Expo's hosts. These settings skip every request to them.
  env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
};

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
result.catch(() => (process.exitCode = 1));
