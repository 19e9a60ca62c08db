import { createTestServices } from '../../../test/support/createTestServices';
import { listSidecarSubtitles } from './sidecarSubtitles';

async function listPaths(videoPath, otherPaths, prepare = (_test) => {}) {
  const test = await createTestServices({ files: [videoPath, ...otherPaths] });
  prepare(test);
  const subtitles = await listSidecarSubtitles(test.services, test.getRemoteFile(videoPath));
  return subtitles.map(({ path }) => path);
}

it('finds SRT, ASS and VTT files that start with the stem, in any letter case', async () => {
  const sidecars = ['FILM.VTT', 'Film.en.forced.srt', 'film.fr.ass'];
  expect(
    await listPaths('Film.mkv', [...sidecars, 'Other.mkv', 'Other.srt', 'Filmed.srt', 'Film.nfo']),
  ).toEqual(sidecars);
});

it('leaves a sidecar to the video with the longer matching stem', async () => {
  expect(await listPaths('Film.mkv', ['Film 2.mkv', 'Film 2.en.srt', 'Film.en.srt'])).toEqual([
    'Film.en.srt',
  ]);
});

it('matches an NFD sidecar to an NFC video', async () => {
  const sidecar = 'Amélie.srt'.normalize('NFD');
  expect(await listPaths('Amélie.mkv'.normalize('NFC'), [sidecar, 'Other.mkv'])).toEqual([sidecar]);
});

it('gives every file in Subs to the only video of a directory', async () => {
  const sidecars = ['Film/Subs/2_English.srt', 'Film/Subs/3_French.srt'];
  expect(await listPaths('Film/Film.mkv', [...sidecars, 'Film/sample.mkv'])).toEqual(sidecars);
});

it('finds the directory of one episode inside Subs', async () => {
  const others = ['S01E02.mkv', 'Subs/S01E01/2_English.srt', 'Subs/S01E02/2_English.srt'];
  expect(await listPaths('S01E01.mkv', others)).toEqual(['Subs/S01E01/2_English.srt']);
});

it('skips the resource forks that macOS writes', async () => {
  expect(await listPaths('Film.mkv', ['._Film.mkv', '._Film.srt', 'Film.srt'])).toEqual([
    'Film.srt',
  ]);
});

it('finds a sidecar beyond the first page of a listing', async () => {
  const videos = Array.from({ length: 600 }, (_, index) => `Clip ${index}.mkv`);
  expect(await listPaths('Film.mkv', [...videos, 'Film.srt'])).toEqual(['Film.srt']);
});

it('keeps the other sidecars when Subs is unreadable', async () => {
  const denyAccess = ({ share }) => share.setReadable('Subs', false);
  expect(await listPaths('Film.mkv', ['Film.srt', 'Subs/English.srt'], denyAccess)).toEqual([
    'Film.srt',
  ]);
});
