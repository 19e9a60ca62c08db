import { toRemoteFile, type BrowseEntry } from '../../lib/browse/entries';
import { isSameFile } from '../../lib/media/fileIdentity';
import { getFileKind } from '../../lib/media/fileKind';
import type { FileKind, RemoteFile, SharePath } from '../../lib/media/types';
import { LIST_PAGE_SIZE } from '../../platform/smb';
import type { ServiceContext } from '../context';
import { forEachChunk } from '../crawl/timeSlicing';
import { DirectoryListing, type ListingSnapshot } from './directoryListing';
import { readRemoteDirectory } from './directoryReaders';

const MEDIA_KINDS: FileKind[] = ['photo', 'image', 'video'];

export interface OpenDirectory {
  /** Lists the directory again. Resolves when the listing is complete or has failed. */
  refresh(): Promise<void>;
  close(): void;
}

export interface BrowseService {
  /** Calls `listener` with each new snapshot until `close`. A failed listing restarts on recovery. */
  openDirectory(directory: SharePath, listener: (snapshot: ListingSnapshot) => void): OpenDirectory;
  /** The photos, images and videos of a directory, in the order that Browse shows. */
  listMediaFiles(directory: SharePath): Promise<RemoteFile[]>;
}

function isMediaEntry({ name, isDir }: BrowseEntry): boolean {
  return !isDir && MEDIA_KINDS.includes(getFileKind(name));
}

export function createBrowseService(context: ServiceContext): BrowseService {
  const openListings = new Set<DirectoryListing>();

  async function listEntries(directory: SharePath): Promise<BrowseEntry[]> {
    const openListing = [...openListings].find((listing) =>
      isSameFile(listing.directory, directory),
    );
    if (openListing && openListing.snapshot.entries.length > 0) return openListing.snapshot.entries;
    return readRemoteDirectory(context, directory, { signal: new AbortController().signal });
  }

  return {
    openDirectory(directory, listener) {
      const listing = new DirectoryListing(context, directory, listener);
      const reloadIfFailed = (): void => {
        if (listing.snapshot.state === 'failed') void listing.load();
      };
      openListings.add(listing);
      context.events.on('serverRecovered', reloadIfFailed);
      void listing.load();
      return {
        refresh: () => listing.load(),
        close() {
          listing.cancel();
          context.events.off('serverRecovered', reloadIfFailed);
          openListings.delete(listing);
        },
      };
    },

    async listMediaFiles(directory) {
      const files: RemoteFile[] = [];
      await forEachChunk(await listEntries(directory), LIST_PAGE_SIZE, (entries) => {
        files.push(...entries.filter(isMediaEntry).map((entry) => toRemoteFile(directory, entry)));
      });
      return files;
    },
  };
}
