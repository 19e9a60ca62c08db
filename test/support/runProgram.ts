import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to the standard output. Rejects when the program fails. */
export async function runProgram(
  program: string,
  programArguments: string[],
  env: Record<string, string> = {},
): Promise<string> {
  const options = { env: { ...process.env, ...env }, maxBuffer: Infinity };
  return (await promisify(execFile)(program, programArguments, options)).stdout;
}
