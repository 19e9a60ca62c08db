import type { FileEntryRow, StoredEntry } from '../../db/queries/fileEntryWrites';
import type { MediaItemRow, PhotoRow } from '../../db/queries/mediaItemWrites';
import { CLASSIFIER_VERSION, classifyPath } from '../../lib/classification/classifyPath';
import { planSlice, type PlannedPhoto, type PlannedVideo } from '../../lib/crawl/planSlice';
import type { ListingSlice } from '../../lib/crawl/types';
import { createVideo, createVideoFields, type VideoFields } from '../../lib/crawl/videoFields';
import { getFileKind } from '../../lib/media/fileKind';
import { joinPath } from '../../lib/media/paths';
import { normalizeSearchText } from '../../lib/text/normalize';
import type { SmbEntry } from '../../platform/smb';
import { forEachChunk } from './timeSlicing';

export interface IndexPass {
  shareId: number;
  generation: number;
  /** On a first crawl, a video counts as added when its file was last modified. */
  isFirstCrawl: boolean;
}

/** An entry as it is listed and as it is stored. */
interface EntryState {
  path: string;
  entry: SmbEntry;
  stored: StoredEntry | undefined;
  isUnchanged: boolean;
}

/** `applyChanges` replaces it. */
export const UNASSIGNED_ID = 0;
const CLASSIFICATION_CHUNK_SIZE = 25;
const MILLISECONDS_PER_MINUTE = 60_000;

function hasSameValues<Row extends object>(planned: Row, stored: Row): boolean {
  return (Object.keys(planned) as (keyof Row)[]).every((key) => planned[key] === stored[key]);
}

/** `applyChanges` fills in `fileId` and `showId`. Object spread is too slow for this path. */
function createItemRow(
  { fields, artwork }: PlannedVideo,
  addedAt: number,
): MediaItemRow & VideoFields {
  return {
    fileId: null,
    showId: null,
    isPrimary: true,
    addedAt,
    contentKey: fields.contentKey,
    type: fields.type,
    title: fields.title,
    year: fields.year,
    season: fields.season,
    episode: fields.episode,
    endEpisode: fields.endEpisode,
    airDate: fields.airDate,
    part: fields.part,
    showTitle: fields.showTitle,
    showYear: fields.showYear,
    titleKey: fields.titleKey,
    sortTitle: fields.sortTitle,
    searchText: fields.searchText,
    artworkPath: artwork.artworkPath,
    backdropPath: artwork.backdropPath,
    showArtworkPath: artwork.showArtworkPath,
    showBackdropPath: artwork.showBackdropPath,
  };
}

/** The writes that bring the stored rows of some slices up to date. Maps are by path. */
export class SliceChanges {
  readonly entries = new Map<string, FileEntryRow>();
  readonly videos = new Map<string, MediaItemRow & VideoFields>();
  readonly photos = new Map<string, PhotoRow>();
  /** File IDs whose row is deleted first: it is obsolete, or describes an earlier content. */
  readonly staleItemFileIds: number[] = [];
  readonly stalePhotoFileIds: number[] = [];
  readonly newKeysByOldKey = new Map<string, string>();
  addedCount = 0;
  changedCount = 0;

  constructor(private readonly pass: IndexPass) {}

  async addSlice(slice: ListingSlice, storedEntries: Map<string, StoredEntry>): Promise<void> {
    const classifierKey = `${CLASSIFIER_VERSION}${slice.directory.correction ?? ''}`;
    const states = slice.entries.map((entry): EntryState => {
      const path = joinPath(slice.directory.path, entry.name);
      const stored = storedEntries.get(path);
      const isUnchanged =
        stored?.size === entry.size &&
        stored.modifiedAt === entry.modifiedAt &&
        stored.isDir === entry.isDir;
      return { path, entry, stored, isUnchanged };
    });
    const plan = planSlice(slice, await this.classifyVideos(slice, states, classifierKey));
    for (const state of states) {
      this.addEntry(state, slice, classifierKey);
      this.addVideo(state, plan.videos.get(state.entry.name));
      this.addPhoto(state, plan.photos.get(state.entry.name));
    }
  }

  /** Reuses the stored classification of each unchanged file. */
  private async classifyVideos(
    { directory }: ListingSlice,
    states: EntryState[],
    classifierKey: string,
  ): Promise<Map<string, VideoFields>> {
    const videos = new Map<string, VideoFields>();
    const videoStates = states.filter(
      ({ entry }) => !entry.isDir && getFileKind(entry.name) === 'video',
    );
    await forEachChunk(videoStates, CLASSIFICATION_CHUNK_SIZE, (chunk) => {
      for (const { path, entry, stored, isUnchanged } of chunk) {
        const { name, size, modifiedAt } = entry;
        if (isUnchanged && stored?.item && stored.classifierKey === classifierKey) {
          videos.set(name, stored.item);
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

  private addEntry(
    { path, entry, stored, isUnchanged }: EntryState,
    slice: ListingSlice,
    classifierKey: string,
  ): void {
    const { name, isDir, size, modifiedAt } = entry;
    if (!isDir && (!stored || stored.isDir)) this.addedCount += 1;
    else if (!isDir && !isUnchanged) this.changedCount += 1;
    this.entries.set(path, {
      id: stored?.id ?? UNASSIGNED_ID,
      shareId: this.pass.shareId,
      parentPath: slice.directory.path,
      name,
      isDir,
      size,
      modifiedAt,
      kind: isDir ? 'other' : getFileKind(name),
      // A preview stays unseen, because a later page can hold a `.nomedia` file.
      seenInCrawl: slice.hash === null ? 0 : this.pass.generation,
      addedInCrawl: this.pass.generation,
      sliceHash: slice.hash ?? 0,
      classifierKey,
    });
  }

  private addVideo(
    { path, entry, stored, isUnchanged }: EntryState,
    video: PlannedVideo | undefined,
  ): void {
    const item = stored?.item;
    if (stored && item) {
      if (!video || !isUnchanged) this.staleItemFileIds.push(stored.id);
      else if (hasSameValues(video.fields, item) && hasSameValues(video.artwork, item)) return;
      if (video && video.fields.contentKey !== item.contentKey)
        this.newKeysByOldKey.set(item.contentKey, video.fields.contentKey);
    }
    if (!video) return;
    const addedAt =
      item?.addedAt ?? Math.min(Date.now(), this.pass.isFirstCrawl ? entry.modifiedAt : Infinity);
    this.videos.set(path, createItemRow(video, addedAt));
  }

  private addPhoto(
    { path, entry, stored, isUnchanged }: EntryState,
    photo: PlannedPhoto | undefined,
  ): void {
    if (stored?.photo) {
      if (!photo || !isUnchanged) this.stalePhotoFileIds.push(stored.id);
      else if (hasSameValues(photo, stored.photo)) return;
    }
    if (!photo) return;
    this.photos.set(path, {
      fileId: UNASSIGNED_ID,
      rawName: photo.rawName,
      liveClipName: photo.liveClipName,
      sortTime:
        entry.modifiedAt - new Date(entry.modifiedAt).getTimezoneOffset() * MILLISECONDS_PER_MINUTE,
      searchText: normalizeSearchText(entry.name),
    });
  }
}
