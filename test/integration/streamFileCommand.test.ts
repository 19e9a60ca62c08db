import { readUri } from '../../dev/node/readUri';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createTemporaryDirectory } from '../support/cleanup';
import { readStoredText } from '../support/readStoredText';
import { runCli, startCli } from '../support/runCli';
import { startSamba, type Samba } from '../support/samba';
import { waitUntil } from '../support/waitUntil';

const FILE_PATH = 'Movies/Agent #7 100% a+b.mkv';
let samba: Samba;

beforeAll(async () => {
  samba = await startSamba();
  samba.writeFile(FILE_PATH, 'film');
});

it('serves the file until SIGTERM', async () => {
  const cli = startCli(['stream-file', samba.getUrl(FILE_PATH)]);
  const { url } = await waitUntil(() => cli.lines[0]);

  expect(String(await readUri(String(url)))).toBe('film');
  cli.child.kill('SIGTERM');
  expect(await cli.exitCode).toBe(0);
});

it('stores no password in the data directory', async () => {
  const dataDirectory = createTemporaryDirectory();
  const cli = startCli(['stream-file', samba.getUrl(FILE_PATH), '--data-dir', dataDirectory]);
  await waitUntil(() => cli.lines[0]?.url);

  const storedText = readStoredText(dataDirectory);
  expect(storedText).toContain(TEST_LOGIN.username);
  expect(storedText).not.toContain(TEST_LOGIN.password);
});

it('prints authFailed for a wrong password', async () => {
  expect(await runCli(['stream-file', samba.getUrl(FILE_PATH)], { password: 'wrong' })).toEqual({
    exitCode: 1,
    lines: [{ error: 'authFailed' }],
  });
});

it('prints notFound for a missing file', async () => {
  expect(await runCli(['stream-file', samba.getUrl('Missing.mkv')])).toEqual({
    exitCode: 1,
    lines: [{ error: 'notFound' }],
  });
});

it('prints invalidArgument for an unknown command', async () => {
  expect(await runCli(['write-file'])).toEqual({
    exitCode: 1,
    lines: [{ error: 'invalidArgument' }],
  });
});
