import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { getErrorCode, SmbError } from '../../src/lib/errors/smbError';
import { listModules } from '../node/listModules';
import { printJson, type Command } from './command';

/** Maps each command name, such as `stream-file`, to its module, such as `streamFile.ts`. */
function findCommands(): Map<string, string> {
  return new Map(
    Array.from(listModules(path.join(__dirname, 'commands')), ([name, moduleUrl]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      moduleUrl,
    ]),
  );
}

function parseCommandLine(): { positionals: string[]; values: { 'data-dir'?: string } } {
  try {
    return parseArgs({ allowPositionals: true, options: { 'data-dir': { type: 'string' } } });
  } catch (error) {
    throw new SmbError('invalidArgument', (error as Error).message);
  }
}

async function runCli(): Promise<void> {
  const { positionals, values } = parseCommandLine();
  const [name = '', url, ...extraArguments] = positionals;
  const commands = findCommands();
  const moduleUrl = commands.get(name);
  if (moduleUrl === undefined || extraArguments.length > 0) {
    const names = [...commands.keys()].join('|');
    throw new SmbError(
      'invalidArgument',
      `Usage: npm run -s cli -- ${names} [URL] [--data-dir DIR]`,
    );
  }
  // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
  const dataDirectory =
    values['data-dir'] && path.resolve(process.env.INIT_CWD ?? '', values['data-dir']);
  // `import()` would need tsx's loader thread, which slows the start of every command.
  const { runCommand } = createRequire(__filename)(fileURLToPath(moduleUrl)) as {
    runCommand: Command;
  };
  await runCommand({ url, dataDirectory: dataDirectory || undefined });
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => undefined);

runCli().catch((error: unknown) => {
  console.error(error instanceof SmbError ? error.message : error);
  printJson({ error: getErrorCode(error) });
  process.exitCode = 1;
});
