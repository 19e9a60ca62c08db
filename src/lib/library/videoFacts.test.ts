import { buildVideo } from '../../../test/support/buildVideo';
import { listVideoFacts } from './videoFacts';

const video = buildVideo({
  file: { shareId: 1, path: 'Film.mkv', size: 1_400_000_000, modifiedAt: 0 },
});

it.each([
  [3840, 1600, '4K'],
  [1920, 800, '1080p'],
  [1080, 1920, '1080p'],
  [1280, 720, '720p'],
  [720, 576, 'SD'],
])('labels %i x %i as %s', (width, height, expected) => {
  expect(listVideoFacts({ video, width, height })).toEqual([expected, 'MKV', '1.4 GB']);
});

it.each([
  ['Film.2160p.BluRay.mkv', '4K'],
  ['Film - 1080i.mkv', '1080p'],
  ['Film [576p].mkv', 'SD'],
])('takes the resolution of the unprobed file %s from its name', (path, expected) => {
  const version = { video: { ...video, file: { ...video.file, path } }, width: null, height: null };
  expect(listVideoFacts(version)[0]).toBe(expected);
});

it('omits a resolution that is not known', () => {
  expect(listVideoFacts({ video, width: null, height: null })).toEqual(['MKV', '1.4 GB']);
});
