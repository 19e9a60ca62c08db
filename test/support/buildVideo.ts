import type { Video } from '../../src/lib/media/types';

export function buildVideo(overrides: Partial<Video> = {}): Video {
  return {
    contentKey: 'test-film',
    type: 'movie',
    title: 'Film',
    year: 2019,
    showKey: null,
    showTitle: null,
    season: null,
    episode: null,
    endEpisode: null,
    airDate: null,
    part: null,
    durationSec: null,
    file: { shareId: 1, path: 'Film (2019).mkv', size: 4096, modifiedAt: Date.UTC(2024, 0, 1) },
    ...overrides,
  };
}
