import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { TEST_LOGIN } from '../../dev/testLogin';
import { addCleanup } from './cleanup';

const CLI_PATH = path.join(__dirname, '../../dev/cli/main.ts');

export interface CliOptions {
  input?: string;
  /** Default: the password of `TEST_LOGIN`. */
  password?: string;
}

export interface CliProcess {
  child: ChildProcessWithoutNullStreams;
  /** The JSON lines printed so far. */
  lines: Record<string, unknown>[];
  exitCode: Promise<number | null>;
}

export function startCli(
  cliArguments: string[],
  { input, password = TEST_LOGIN.password }: CliOptions = {},
): CliProcess {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', CLI_PATH, ...cliArguments], {
    env: { ...process.env, SMB_PASSWORD: password },
  });
  const lines: CliProcess['lines'] = [];
  createInterface({ input: child.stdout }).on('line', (line) => lines.push(JSON.parse(line)));
  child.stderr.resume();
  child.stdin.end(input);
  const exitCode = once(child, 'close').then(() => child.exitCode);
  addCleanup(() => child.kill('SIGKILL') && exitCode);
  return { child, lines, exitCode };
}

export async function runCli(
  cliArguments: string[],
  options?: CliOptions,
): Promise<{ lines: CliProcess['lines']; exitCode: number | null }> {
  const { lines, exitCode } = startCli(cliArguments, options);
  return { exitCode: await exitCode, lines };
}
