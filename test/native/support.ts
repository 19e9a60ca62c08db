import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
/** A bundle or a C++ build from an empty cache takes minutes on two cores. */
export const BUILD_TIMEOUT_MS = 20 * 60_000;

const BUILD_ENVIRONMENT = {
  ...process.env,
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Returns the standard output. The tools run without Jest's variables, as in a real build. */
export function runBuildTool(
  program: string,
  args: string[],
  { cwd = REPOSITORY_DIRECTORY, env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  return execFileSync(program, args, {
    cwd,
    env: { ...BUILD_ENVIRONMENT, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
    timeout: BUILD_TIMEOUT_MS,
    maxBuffer: 64 * 1024 * 1024,
  });
}

function runAutolinking(command: string, platform: string) {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runBuildTool('npx', args));
}

/** The directory of each package with native code in a build, by package name. */
export function listLinkedPackages(platform: 'ios' | 'android'): Record<string, string> {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  const directories: Record<string, string> = {};
  for (const { packageName, pods, projects } of modules) {
    directories[packageName] = path.dirname(pods?.[0].podspecDir ?? projects[0].sourceDir);
  }
  for (const [name, { root }] of Object.entries<{ root: string }>(dependencies)) {
    directories[name] = root;
  }
  return directories;
}
