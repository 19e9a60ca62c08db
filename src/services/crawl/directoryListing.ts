import { CLASSIFIER_VERSION } from '../../lib/classification/classifyPath';
import {
  findDirectoryArtwork,
  isTitleMarker,
  parseSidecarName,
  selectArtworkCandidates,
} from '../../lib/crawl/artworkNames';
import { isIgnoredEntry, MAX_PATH_LENGTH, NO_MEDIA_FILE_NAME } from '../../lib/crawl/scope';
import type { ListedDirectory, ListingSlice } from '../../lib/crawl/types';
import { listArtworkDirectories } from '../../lib/crawl/videoArtwork';
import { hashText } from '../../lib/text/hash';
import type { SmbEntry } from '../../platform/smb';
import { forEachChunk, scheduleWork } from './timeSlicing';

export type PendingDirectory = Omit<ListedDirectory, 'artwork' | 'hasTitleMarker'>;

const MAX_AVERAGE_SLICE_SIZE = 125;
const HASH_MODULUS = 2 ** 52;

/** Independent of the order of `entries`, which servers do not keep. */
function hashEntries(entries: SmbEntry[]): number {
  let sum = 0;
  for (const { name, isDir, size, modifiedAt } of entries) {
    sum = (sum + hashText(`${isDir ? '' : size}/${modifiedAt}/${name}`)) % HASH_MODULUS;
  }
  return sum;
}

/** Collects the pages of one directory, without the entries that are not indexed. */
export class DirectoryListing {
  readonly subdirectories: SmbEntry[] = [];
  /** The names of entries whose path exceeds `MAX_PATH_LENGTH`. */
  readonly overlongNames: string[] = [];
  hasNoMediaFile = false;
  /** Equal for two listings of one directory. */
  contentHash = 0;
  private readonly entries: SmbEntry[] = [];
  private readonly artworkCandidates: string[] = [];
  private hasTitleMarker = false;

  constructor(private readonly pending: PendingDirectory) {}

  /** Returns the entries that were kept. */
  addPage(pageEntries: SmbEntry[]): SmbEntry[] {
    const { path } = this.pending;
    const entries: SmbEntry[] = [];
    for (const entry of pageEntries) {
      if (isIgnoredEntry(path, entry.name, entry.isDir)) {
        this.hasNoMediaFile ||= entry.name.toLowerCase() === NO_MEDIA_FILE_NAME;
      } else if (path.length + 1 + entry.name.length > MAX_PATH_LENGTH) {
        this.overlongNames.push(entry.name);
      } else {
        entries.push(entry);
        if (entry.isDir) this.subdirectories.push(entry);
      }
    }
    this.entries.push(...entries);
    this.artworkCandidates.push(...selectArtworkCandidates(path, entries));
    this.hasTitleMarker ||= entries.some(isTitleMarker);
    this.contentHash = (this.contentHash + hashEntries(entries)) % HASH_MODULUS;
    return entries;
  }

  describeDirectory(): ListedDirectory {
    const artwork = findDirectoryArtwork(this.pending.path, this.artworkCandidates);
    return { ...this.pending, artwork, hasTitleMarker: this.hasTitleMarker };
  }

  /** Splits by stem, so that a file stays with its artwork, its RAW file and its clip. */
  async createSlices(shareId: number, directory: ListedDirectory): Promise<ListingSlice[]> {
    if (this.entries.length === 0) return [];
    const isWholeDirectory = this.entries.length <= 2 * MAX_AVERAGE_SLICE_SIZE;
    const { path, correction, hasTitleMarker } = directory;
    const artwork = listArtworkDirectories(directory).map((candidate) => candidate.artwork);
    const context = JSON.stringify([
      CLASSIFIER_VERSION,
      shareId,
      path,
      correction,
      hasTitleMarker,
      isWholeDirectory,
      artwork,
    ]);
    const createSlice = (entries: SmbEntry[], entriesHash: number): ListingSlice => ({
      directory,
      entries,
      isWholeDirectory,
      hash: hashText(`${entriesHash}${context}`),
    });
    if (isWholeDirectory) return [createSlice(this.entries, this.contentHash)];

    // With a power of two, a new file changes one slice unless the directory has doubled.
    const sliceCount = 2 ** Math.ceil(Math.log2(this.entries.length / MAX_AVERAGE_SLICE_SIZE));
    const groups = Array.from({ length: sliceCount }, (): SmbEntry[] => []);
    await forEachChunk(this.entries, MAX_AVERAGE_SLICE_SIZE, (entries) =>
      scheduleWork(() => {
        for (const entry of entries) {
          groups[
            Math.floor(
              (hashText(parseSidecarName(entry.name).baseStem) / HASH_MODULUS) * sliceCount,
            )
          ]?.push(entry);
        }
      }),
    );
    const slices: ListingSlice[] = [];
    for (const entries of groups.filter(({ length }) => length > 0)) {
      slices.push(createSlice(entries, await scheduleWork(() => hashEntries(entries))));
    }
    return slices;
  }
}
