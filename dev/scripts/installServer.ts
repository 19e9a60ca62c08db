import { spawnSync } from 'node:child_process';

import { getVirtualEnvProgram, serverDirectory, virtualEnvDirectory } from './serverPaths';

function runCommand(program: string, args: string[]): void {
  const { status, error } = spawnSync(program, args, { cwd: serverDirectory, stdio: 'inherit' });
  if (status === 0) return;
  console.error(
    `"${[program, ...args].join(' ')}" failed: ${error?.message ?? `exit status ${status}`}\n` +
      'The server requires Python 3.11 or later with the venv module. Set PYTHON to select an interpreter.',
  );
  process.exit(1);
}

const python = process.env.PYTHON ?? (process.platform === 'win32' ? 'python' : 'python3');
const pipInstall = ['-m', 'pip', 'install', '--quiet'];

runCommand(python, ['-c', 'import sys; sys.exit(sys.version_info < (3, 11))']);
runCommand(python, ['-m', 'venv', virtualEnvDirectory]);
runCommand(getVirtualEnvProgram('python'), [...pipInstall, '--requirement', 'requirements.lock']);
runCommand(getVirtualEnvProgram('python'), [
  ...pipInstall,
  '--no-deps',
  '--no-build-isolation',
  '--editable',
  '.',
]);
console.log(`Installed the server in ${virtualEnvDirectory}`);
