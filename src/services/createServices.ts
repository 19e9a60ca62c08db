import mitt from 'mitt';
import { openDatabase } from '../db/database';
import type { ServiceAdapters } from '../platform/adapters';
import { createArtworkService, type ArtworkService } from './artwork/artworkService';
import { createBrowseService, type BrowseService } from './browse/browseService';
import type { BackgroundService, ServiceContext } from './context';
import { createCrawlService, type CrawlService } from './crawl/crawlService';
import { createDownloadService, type DownloadService } from './downloads/downloadService';
import type { AppEvents } from './events';
import { createLibraryService, type LibraryService } from './library/libraryService';
import { createPhotoService, type PhotoService } from './photos/photoService';
import { createPlaybackService, type PlaybackService } from './playback/playbackService';
import { loadPreferenceService } from './preferences/preferenceService';
import { createSearchService, type SearchService } from './search/searchService';
import { createServerService } from './servers/serverService';
import { createSyncService, type SyncService } from './sync/syncService';
import { createThumbnailService, type ThumbnailService } from './thumbnails/thumbnailService';

export interface Services extends ServiceContext {
  crawl: CrawlService;
  library: LibraryService;
  search: SearchService;
  browse: BrowseService;
  thumbnails: ThumbnailService;
  artwork: ArtworkService;
  photos: PhotoService;
  downloads: DownloadService;
  playback: PlaybackService;
  sync: SyncService;
  /** Starts the automatic work: server checks, crawls, photo metadata, downloads and sync. */
  start(): Promise<void>;
  /** Stops all work and closes the database. */
  close(): Promise<void>;
}

export async function createServices(adapters: ServiceAdapters): Promise<Services> {
  const events = mitt<AppEvents>();
  const preferences = await loadPreferenceService(adapters.settingsStore, events);
  const database = await openDatabase(await adapters.openSqlDriver());
  const servers = createServerService({ adapters, database, events });
  const context: ServiceContext = { adapters, database, events, preferences, servers };

  const crawl = createCrawlService(context);
  const library = createLibraryService(context);
  const search = createSearchService(context);
  const browse = createBrowseService(context);
  const thumbnails = createThumbnailService(context);
  const artwork = createArtworkService({ ...context, thumbnails });
  const photos = createPhotoService({ ...context, thumbnails });
  const downloads = createDownloadService({ ...context, artwork });
  const playback = createPlaybackService({ ...context, library, downloads });
  const sync = createSyncService({ ...context, crawl });
  const backgroundServices: BackgroundService[] = [
    servers,
    thumbnails,
    downloads,
    crawl,
    photos,
    playback,
    sync,
  ];

  return {
    ...context,
    crawl,
    library,
    search,
    browse,
    thumbnails,
    artwork,
    photos,
    downloads,
    playback,
    sync,
    async start() {
      for (const service of backgroundServices) await service.start();
    },
    async close() {
      for (const service of [...backgroundServices].reverse()) await service.stop();
      await database.close();
    },
  };
}
