export type FileKind = 'video' | 'photo' | 'image' | 'subtitle' | 'other';

export type VideoType = 'movie' | 'episode' | 'homeVideo';

/** A path on a saved share, separated by `/`, exactly as the server lists it. */
export interface SharePath {
  shareId: number;
  path: string;
}

export interface RemoteFile extends SharePath {
  size: number;
  /** Milliseconds since the Unix epoch, like every timestamp in the app. */
  modifiedAt: number;
}

/** One playable file. Plain data, so that it can be a route parameter or be stored as JSON. */
export interface Video {
  /** Identifies the content across moves, encodes and devices. User data refers to it. */
  contentKey: string;
  type: VideoType;
  /** For an episode, its own title or a label such as "Episode 2". */
  title: string;
  year: number | null;
  showKey: string | null;
  showTitle: string | null;
  season: number | null;
  episode: number | null;
  endEpisode: number | null;
  /** `YYYY-MM-DD`, for a dated episode. */
  airDate: string | null;
  /** The part number of a movie that is split into several files. */
  part: number | null;
  durationSec: number | null;
  /** Null when only the download is left, because the source or its server is gone. */
  file: RemoteFile | null;
}

export type DirectoryRule = 'movies' | 'tv' | 'homeVideos' | 'excluded';
