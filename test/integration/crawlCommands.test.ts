import fs from 'node:fs';
import path from 'node:path';
import { startDelayProxy } from '../../bench/delayProxy/startDelayProxy';
import { createTemporaryDirectory } from '../support/cleanup';
import { runCli, startCli } from '../support/runCli';
import { startSamba } from '../support/samba';
import { waitUntil } from '../support/waitUntil';

it('crawls a share and lists its items', async () => {
  const samba = await startSamba();
  for (const filePath of [
    'Show/S01E02.mkv',
    'Film (2019).mp4',
    'Film (2019).srt',
    'Trip/beach.jpg',
  ])
    samba.writeFile(filePath);
  const dataArguments = ['--data-dir', createTemporaryDirectory()];

  expect(await runCli(['crawl-share', samba.getUrl(), ...dataArguments])).toEqual({
    exitCode: 0,
    lines: [{ added: 4, changed: 0, removed: 0, durationMs: expect.any(Number) }],
  });
  const absentFields = { year: null, season: null, episode: null, endEpisode: null };
  expect((await runCli(['list-items', ...dataArguments])).lines).toEqual([
    { ...absentFields, path: 'Film (2019).mp4', type: 'movie', title: 'Film', year: 2019 },
    {
      ...absentFields,
      path: 'Show/S01E02.mkv',
      type: 'episode',
      title: 'Show',
      season: 1,
      episode: 2,
    },
    { ...absentFields, path: 'Trip/beach.jpg', type: 'photo', title: 'beach' },
  ]);
});

it('completes a crawl whose process was killed', async () => {
  const fileCount = 40;
  const samba = await startSamba();
  // Nested directories are listed one after another, so the crawl lasts at least 40 round trips.
  for (let depth = 1; depth <= fileCount; depth += 1)
    samba.writeFile(`${'d/'.repeat(depth)}Film ${depth} (2000).mkv`);
  const proxy = await startDelayProxy(samba.port, { roundTripMs: 100 });
  const dataDirectory = createTemporaryDirectory();
  const crawlArguments = ['crawl-share', samba.getUrl('', proxy.port), '--data-dir', dataDirectory];
  const hasStoredItem = () =>
    fs
      .readdirSync(dataDirectory, { recursive: true })
      .some(
        (name) =>
          name.endsWith('-wal') &&
          fs.readFileSync(path.join(dataDirectory, name)).includes('movie:film1:2000'),
      );

  const killedCrawl = startCli(crawlArguments);
  await waitUntil(hasStoredItem, 30_000);
  killedCrawl.child.kill('SIGKILL');
  await killedCrawl.exitCode;
  await proxy.configure({ roundTripMs: 0 });

  expect(await runCli(crawlArguments)).toMatchObject({
    exitCode: 0,
    lines: [{ changed: 0, removed: 0 }],
  });
  expect((await runCli(['list-items', '--data-dir', dataDirectory])).lines).toHaveLength(fileCount);
});
