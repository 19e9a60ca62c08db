import type { FileEntryRow, StoredEntry } from '../../db/queries/fileEntryWrites';
import type { PhotoRow } from '../../db/queries/mediaItemWrites';
import { CLASSIFIER_VERSION, classifyPath } from '../../lib/classification/classifyPath';
import { planSlice, type PlannedPhoto } from '../../lib/crawl/planSlice';
import type { ListingSlice } from '../../lib/crawl/types';
import type { VideoArtwork } from '../../lib/crawl/videoArtwork';
import { createVideo, createVideoFields, type VideoFields } from '../../lib/crawl/videoFields';
import { getFileKind } from '../../lib/media/fileKind';
import { joinPath } from '../../lib/media/paths';
import { hashText } from '../../lib/text/hash';
import { normalizeSearchText } from '../../lib/text/normalize';
import type { SmbEntry } from '../../platform/smb';
import { forEachChunk } from './timeSlicing';

export interface IndexPass {
  shareId: number;
  generation: number;
  /** On a first crawl, a video counts as added when its file was last modified. */
  isFirstCrawl: boolean;
}

const CLASSIFICATION_CHUNK_SIZE = 25;
const MILLISECONDS_PER_MINUTE = 60_000;

function isUnchanged(stored: StoredEntry | undefined, entry: SmbEntry): stored is StoredEntry {
  return (
    stored?.size === entry.size &&
    stored.modifiedAt === entry.modifiedAt &&
    stored.isDir === entry.isDir
  );
}

function getClassifierKey({ directory }: ListingSlice): string {
  return `${CLASSIFIER_VERSION}${directory.correction ?? ''}`;
}

function getStoredFields(item: VideoFields): VideoFields {
  const { contentKey, type, title, year, season, episode, endEpisode, airDate, part } = item;
  const { showTitle, showYear, titleKey, sortTitle, searchText } = item;
  return {
    contentKey,
    type,
    title,
    year,
    season,
    episode,
    endEpisode,
    airDate,
    part,
    showTitle,
    showYear,
    titleKey,
    sortTitle,
    searchText,
  };
}

function hasSameValues<Row extends object>(planned: Row, stored: Row): boolean {
  return (Object.keys(planned) as (keyof Row)[]).every((key) => planned[key] === stored[key]);
}

/** The writes that bring the stored rows of some slices up to date. Files are named by path. */
export class SliceChanges {
  readonly entries: FileEntryRow[] = [];
  readonly videos = new Map<string, VideoFields & VideoArtwork & { addedAt: number }>();
  readonly photos = new Map<string, Omit<PhotoRow, 'fileId'>>();
  /** File IDs whose row is deleted first: it is obsolete, or describes an earlier content. */
  readonly staleItemFileIds: number[] = [];
  readonly stalePhotoFileIds: number[] = [];
  readonly newKeysByOldKey = new Map<string, string>();
  addedCount = 0;
  changedCount = 0;

  constructor(
    private readonly pass: IndexPass,
    private readonly storedEntries: Map<string, StoredEntry>,
  ) {}

  async addSlice(slice: ListingSlice): Promise<void> {
    const plan = planSlice(slice, await this.classifyVideos(slice));
    for (const entry of slice.entries) {
      const path = joinPath(slice.directory.path, entry.name);
      this.addEntry(slice, path, entry);
      this.addVideo(path, entry, plan.videos.get(entry.name));
      this.addPhoto(path, entry, plan.photos.get(entry.name));
    }
  }

  /** Reuses the stored classification of each unchanged file. */
  private async classifyVideos(slice: ListingSlice): Promise<Map<string, VideoFields>> {
    const { directory } = slice;
    const videos = new Map<string, VideoFields>();
    const videoEntries = slice.entries.filter(
      ({ name, isDir }) => !isDir && getFileKind(name) === 'video',
    );
    await forEachChunk(videoEntries, CLASSIFICATION_CHUNK_SIZE, (entries) => {
      for (const entry of entries) {
        const { name, size, modifiedAt } = entry;
        const path = joinPath(directory.path, name);
        const stored = this.storedEntries.get(path);
        if (
          isUnchanged(stored, entry) &&
          stored.item &&
          stored.classifierKey === getClassifierKey(slice)
        ) {
          videos.set(name, getStoredFields(stored.item));
          continue;
        }
        const classification = classifyPath(
          `${directory.qualifiedPath}/${name}`,
          directory.correction,
        );
        if (classification.type === 'extra') continue;
        videos.set(
          name,
          createVideoFields(
            createVideo(classification, { shareId: this.pass.shareId, path, size, modifiedAt }),
          ),
        );
      }
    });
    return videos;
  }

  private addEntry(slice: ListingSlice, path: string, entry: SmbEntry): void {
    const { name, isDir, size, modifiedAt } = entry;
    const stored = this.storedEntries.get(path);
    if (!isDir && (!stored || stored.isDir)) this.addedCount += 1;
    else if (!isDir && !isUnchanged(stored, entry)) this.changedCount += 1;
    this.entries.push({
      shareId: this.pass.shareId,
      path,
      parentPath: slice.directory.path,
      name,
      isDir,
      size,
      modifiedAt,
      kind: isDir ? 'other' : getFileKind(name),
      contentHash: hashText(`${size}/${modifiedAt}/${path}`).toString(36),
      // A preview stays unseen, because a later page can hold a `.nomedia` file.
      seenInCrawl: slice.hash === null ? 0 : this.pass.generation,
      addedInCrawl: this.pass.generation,
      sliceHash: slice.hash ?? 0,
      classifierKey: getClassifierKey(slice),
    });
  }

  private addVideo(
    path: string,
    entry: SmbEntry,
    video: (VideoFields & VideoArtwork) | undefined,
  ): void {
    const stored = this.storedEntries.get(path);
    const item = stored?.item;
    if (stored && item) {
      if (!video || !isUnchanged(stored, entry)) this.staleItemFileIds.push(stored.id);
      else if (hasSameValues(video, item)) return;
      if (video && video.contentKey !== item.contentKey)
        this.newKeysByOldKey.set(item.contentKey, video.contentKey);
    }
    if (!video) return;
    const addedAt =
      item?.addedAt ?? Math.min(Date.now(), this.pass.isFirstCrawl ? entry.modifiedAt : Infinity);
    this.videos.set(path, { ...video, addedAt });
  }

  private addPhoto(path: string, entry: SmbEntry, photo: PlannedPhoto | undefined): void {
    const stored = this.storedEntries.get(path);
    const storedPhoto = stored?.photo;
    if (stored && storedPhoto) {
      if (!photo || !isUnchanged(stored, entry)) this.stalePhotoFileIds.push(stored.id);
      else if (hasSameValues(photo, storedPhoto)) return;
    }
    if (!photo) return;
    this.photos.set(path, {
      rawName: photo.rawName,
      liveClipName: photo.liveClipName,
      sortTime:
        entry.modifiedAt - new Date(entry.modifiedAt).getTimezoneOffset() * MILLISECONDS_PER_MINUTE,
      searchText: normalizeSearchText(entry.name),
    });
  }
}
