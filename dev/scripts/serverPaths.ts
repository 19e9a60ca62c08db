import path from 'node:path';

export const serverDirectory = path.resolve(__dirname, '../../server');
export const virtualEnvDirectory = path.join(serverDirectory, '.venv');

/** Returns the path of a program in the server's virtual environment. */
export function getVirtualEnvProgram(name: string): string {
  return process.platform === 'win32'
    ? path.join(virtualEnvDirectory, 'Scripts', `${name}.exe`)
    : path.join(virtualEnvDirectory, 'bin', name);
}
