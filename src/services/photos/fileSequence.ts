import type { Timeline } from '../../db/queries/photos';
import { isSameFile } from '../../lib/media/fileIdentity';
import { getParentPath } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import type { BrowseService } from '../browse/browseService';
import type { PhotoService } from './photoService';

/** The part of a long sequence that the viewer holds. */
export interface FileWindow {
  files: RemoteFile[];
  /** Where the window starts in its sequence; -1 for a file outside any sequence. */
  startIndex: number;
  hasEarlierFiles: boolean;
  hasLaterFiles: boolean;
}

interface FileSequence {
  /** Resolves to null when `anchor` is not in the sequence. */
  loadWindow(anchor: RemoteFile): Promise<FileWindow | null>;
}

const WINDOW_RADIUS = 200;

async function sliceWindow<Item>(
  items: Item[],
  anchorIndex: number,
  loadFiles: (items: Item[]) => RemoteFile[] | Promise<RemoteFile[]>,
): Promise<FileWindow | null> {
  if (anchorIndex < 0) return null;
  const startIndex = Math.max(0, anchorIndex - WINDOW_RADIUS);
  const endIndex = anchorIndex + WINDOW_RADIUS + 1;
  const files = await loadFiles(items.slice(startIndex, endIndex));
  return {
    files,
    startIndex,
    hasEarlierFiles: startIndex > 0,
    hasLaterFiles: endIndex < items.length,
  };
}

/** Follows `displayedTimeline` if it has `openedFile`, so that swipes match the grid. */
export async function openTimelineSequence(
  photos: PhotoService,
  openedFile: RemoteFile,
  displayedTimeline?: Timeline,
): Promise<FileSequence> {
  const findIndex = async (photoIds: number[], file: RemoteFile): Promise<number> =>
    photoIds.indexOf((await photos.findPhotoId(file)) ?? NaN);
  const isDisplayed =
    displayedTimeline && (await findIndex(displayedTimeline.photoIds, openedFile)) >= 0;
  const { photoIds } = isDisplayed ? displayedTimeline : await photos.getTimeline();
  const loadFiles = async (windowIds: number[]): Promise<RemoteFile[]> =>
    (await photos.listPhotos(windowIds)).flatMap((photo) => (photo ? [photo.file] : []));
  return {
    loadWindow: async (anchor) =>
      sliceWindow(photoIds, await findIndex(photoIds, anchor), loadFiles),
  };
}

export async function openDirectorySequence(
  browse: BrowseService,
  { shareId, path }: RemoteFile,
): Promise<FileSequence> {
  const files = await browse.listMediaFiles({ shareId, path: getParentPath(path) });
  return {
    loadWindow: (anchor) =>
      sliceWindow(
        files,
        files.findIndex((file) => isSameFile(file, anchor)),
        (windowFiles) => windowFiles,
      ),
  };
}
