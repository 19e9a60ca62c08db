import type { ServiceContext } from '../context';
import type { DownloadService } from '../downloads/downloadService';
import type { LibraryService } from '../library/libraryService';

export interface PlaybackContext extends ServiceContext {
  library: Pick<LibraryService, 'getAdjacentVideos'>;
  downloads: Pick<DownloadService, 'getLocalCopy'>;
}
