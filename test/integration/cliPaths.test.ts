import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../support/cleanup';
import { runCli } from '../support/runCli';
import { startSamba } from '../support/samba';

// Each test launches up to four processes.
jest.setTimeout(120_000);

async function createCli(filePaths, sambaOptions?) {
  const samba = await startSamba(sambaOptions);
  for (const filePath of filePaths) samba.writeFile(filePath, filePath);
  const dataDirectory = createTemporaryDirectory();
  const runCommand = async (command, url) =>
    (await runCli([command, url, '--data-dir', dataDirectory])).lines[0];
  return { samba, runCommand };
}

it('crawls a directory that is typed in another case', async () => {
  const { samba, runCommand } = await createCli(['Movies/Film.mkv', 'Other.mkv']);
  expect(await runCommand('crawl-share', samba.getUrl('movies'))).toMatchObject({ added: 1 });
});

it.each([
  ['crawl-share', 'Missing', 'notFound'],
  ['crawl-share', 'Trip/notes.txt', 'invalidArgument'],
  ['download-file', 'Trip/notes.txt', 'invalidArgument'],
  ['read-photo', 'Trip', 'invalidArgument'],
])('refuses %s of %s with %s', async (command, filePath, error) => {
  const { samba, runCommand } = await createCli(['Trip/notes.txt']);
  expect(await runCommand(command, samba.getUrl(filePath))).toEqual({ error });
});

it('refuses list-items for a data directory that does not exist', async () => {
  const dataDirectory = path.join(createTemporaryDirectory(), 'missing');
  expect(await runCli(['list-items', '--data-dir', dataDirectory])).toEqual({
    exitCode: 1,
    lines: [{ error: 'notFound' }],
  });
});

it.each([
  ['a name that is typed in another case and Unicode form', 'Ame\u0301lie.mkv', 'am\u00e9lie.mkv'],
  ['a trailer, which is no library item', 'Film (2019)-trailer.mkv', 'Film (2019)-trailer.mkv'],
])('downloads %s', async (_description, filePath, typedPath) => {
  const { samba, runCommand } = await createCli([filePath]);
  await runCommand('crawl-share', samba.getUrl());
  const { localPath } = await runCommand('download-file', samba.getUrl(typedPath));
  expect(readFileSync(String(localPath), 'utf8')).toBe(filePath);
});

it('does not report the download of one share for the same path on another', async () => {
  const filmName = 'Film (2019).mkv';
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, filmName), 'another encode');
  const { samba, runCommand } = await createCli([filmName], {
    shares: { Media: {}, Backup: { directory } },
  });
  await runCommand('crawl-share', samba.getUrl());
  await runCommand('download-file', samba.getUrl(filmName));

  const backupUrl = samba.getUrl(filmName).replace('/Media/', '/Backup/');
  expect(await runCommand('download-file', backupUrl)).toEqual({ error: 'invalidArgument' });
});
