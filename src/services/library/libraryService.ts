import {
  createEpisodeCondition,
  selectAdjacentEpisode,
  selectEpisodeKeys,
  selectFirstEpisode,
  selectNextEpisode,
  selectNextEpisodes,
  selectSeasonEpisodes,
  selectSeasons,
} from '../../db/queries/episodes';
import {
  countShows,
  selectShow,
  selectShowPage,
  SHOW_CONDITION_BY_FILTER,
  SHOW_ORDER_BY_SORT,
} from '../../db/queries/libraryShows';
import {
  countVideos,
  createVideoCondition,
  selectLibraryVideo,
  selectParts,
  selectVersions,
  selectVideoPage,
  selectVideosInProgress,
  VIDEO_ORDER_BY_SORT,
} from '../../db/queries/libraryVideos';
import type {
  LibraryItem,
  LibraryVideo,
  LibraryView,
  PageRange,
  ShowDetail,
  VideoDetail,
} from '../../lib/library/types';
import type { Video } from '../../lib/media/types';
import type { ServiceContext } from '../context';

const CONTINUE_WATCHING_LIMIT = 50;
const NEXT_UP_SHOW_LIMIT = 25;

const VIDEO_TYPE_BY_SECTION = { movies: 'movie', homeVideos: 'homeVideo' } as const;

export interface LibraryService {
  listItems(view: LibraryView, range: PageRange): Promise<LibraryItem[]>;
  countItems(view: Omit<LibraryView, 'sort'>): Promise<number>;
  /** The videos with 0 < position < 95%, most recently played first. */
  listContinueWatching(): Promise<LibraryVideo[]>;
  /** The next episode of each recently watched show that has no episode in progress. */
  listNextUp(): Promise<LibraryVideo[]>;
  getVideoDetail(contentKey: string): Promise<VideoDetail | null>;
  getShowDetail(showKey: string): Promise<ShowDetail | null>;
  listEpisodes(showKey: string, season: number | null): Promise<LibraryVideo[]>;
  /** The `contentKey` of every episode of a show. */
  listEpisodeKeys(showKey: string): Promise<string[]>;
  /** The neighbouring episodes of a show, or parts of a movie. */
  getAdjacentVideos(video: Video): Promise<{ previous: Video | null; next: Video | null }>;
}

export function createLibraryService({ database }: ServiceContext): LibraryService {
  const listContinueWatching = (): Promise<LibraryVideo[]> =>
    selectVideosInProgress(database, CONTINUE_WATCHING_LIMIT);

  return {
    listContinueWatching,
    listEpisodes: (showKey, season) => selectSeasonEpisodes(database, showKey, season),
    listEpisodeKeys: (showKey) => selectEpisodeKeys(database, showKey),

    listItems({ section, sort, filter }, range) {
      if (section === 'shows') {
        return selectShowPage(
          database,
          SHOW_CONDITION_BY_FILTER[filter],
          SHOW_ORDER_BY_SORT[sort],
          range,
        );
      }
      const condition = createVideoCondition(VIDEO_TYPE_BY_SECTION[section], filter);
      return selectVideoPage(database, condition, VIDEO_ORDER_BY_SORT[sort], range);
    },

    countItems({ section, filter }) {
      return section === 'shows'
        ? countShows(database, SHOW_CONDITION_BY_FILTER[filter])
        : countVideos(database, createVideoCondition(VIDEO_TYPE_BY_SECTION[section], filter));
    },

    async listNextUp() {
      const showKeysInProgress = new Set(
        (await listContinueWatching()).map(({ video }) => video.showKey),
      );
      const nextEpisodes = await selectNextEpisodes(database, NEXT_UP_SHOW_LIMIT);
      return nextEpisodes.filter(({ video }) => !showKeysInProgress.has(video.showKey));
    },

    async getVideoDetail(contentKey) {
      const [[primary, ...others], item] = await Promise.all([
        selectVersions(database, contentKey),
        selectLibraryVideo(database, contentKey),
      ]);
      if (!primary) return null;
      return {
        versions: [primary, ...others],
        progress: item?.progress ?? null,
        parts: await selectParts(database, primary.video),
      };
    },

    async getShowDetail(showKey) {
      // Queued together, the statements wait only once for a crawl's transaction.
      const [show, seasons, [episodeInProgress], followingEpisode, firstEpisode] =
        await Promise.all([
          selectShow(database, showKey),
          selectSeasons(database, showKey),
          selectVideosInProgress(database, 1, createEpisodeCondition(showKey)),
          selectNextEpisode(database, showKey),
          selectFirstEpisode(database, showKey),
        ]);
      const nextEpisode = episodeInProgress ?? followingEpisode ?? firstEpisode;
      return show && nextEpisode && { show, seasons, nextEpisode };
    },

    async getAdjacentVideos(video) {
      const { showKey } = video;
      if (showKey !== null) {
        const previous = await selectAdjacentEpisode(database, { ...video, showKey }, 'previous');
        const next = await selectAdjacentEpisode(database, { ...video, showKey }, 'next');
        return { previous: previous?.video ?? null, next: next?.video ?? null };
      }
      const parts = (await selectParts(database, video)).map((part) => part.video);
      const index = parts.findIndex(({ contentKey }) => contentKey === video.contentKey);
      return { previous: parts[index - 1] ?? null, next: parts[index + 1] ?? null };
    },
  };
}
