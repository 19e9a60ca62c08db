// Runs the command in the arguments, which is the core's C++ test program, with the Samba servers
// that modules/smb/core/test/samba_test.cpp expects.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createTemporaryDirectory, runCleanups } from './cleanup';
import { startSamba } from './samba';
import type { SambaOptions } from './sambaConfig';

const FILM_BYTES = 40 * 1024 * 1024;
const PHOTO_COUNT = 600;

async function startServer(options: SambaOptions) {
  const { host, port } = await startSamba(options);
  return { host, port, username: TEST_LOGIN.username, password: TEST_LOGIN.password };
}

async function runCoreTests([program = '', ...programArguments]: string[]): Promise<void> {
  const directory = createTemporaryDirectory();
  const filmPath = path.join(directory, 'Film.mkv');
  fs.writeFileSync(filmPath, randomBytes(FILM_BYTES));
  fs.mkdirSync(path.join(directory, 'Photos'));
  for (let index = 0; index < PHOTO_COUNT; index++) {
    fs.writeFileSync(path.join(directory, 'Photos', `${index}.jpg`), '');
  }

  const shares = { Media: { directory } };
  const logins = {
    plain: await startServer({ shares }),
    signed: await startServer({ shares, requiresSigning: true }),
    encrypted: await startServer({ shares: { Media: { directory, requiresEncryption: true } } }),
    twoConnections: await startServer({
      shares: { Media: { directory, parameters: { 'max connections': '2' } } },
    }),
  };
  const env = { ...process.env, SAMBA_FIXTURE: JSON.stringify({ filmPath, logins }) };
  const [exitCode] = await once(
    spawn(program, programArguments, { env, stdio: 'inherit' }),
    'exit',
  );
  process.exitCode = exitCode ?? 1;
}

void runCoreTests(process.argv.slice(2)).finally(() => runCleanups());
