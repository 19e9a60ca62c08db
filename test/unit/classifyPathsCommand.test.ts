import { runCli } from '../support/runCli';

it('reads a list as Windows saves it', async () => {
  const { lines } = await runCli(['classify-paths'], {
    input: '\ufeffFilm (2019).mp4\r\n\r\n"Show\\S01E02.mkv"\r\n',
  });
  expect(lines).toEqual([
    {
      path: 'Film (2019).mp4',
      type: 'movie',
      title: 'Film',
      year: 2019,
      season: null,
      episode: null,
      endEpisode: null,
    },
    {
      path: '"Show\\S01E02.mkv"',
      type: 'episode',
      title: 'Show',
      year: null,
      season: 1,
      episode: 2,
      endEpisode: null,
    },
  ]);
});

it('refuses a list that is not UTF-8', async () => {
  expect(await runCli(['classify-paths'], { input: 'F\0i\0l\0m\0\n' })).toEqual({
    exitCode: 1,
    lines: [{ error: 'invalidArgument' }],
  });
});
