import { CLASSIFIER_VERSION } from '../../lib/classification/classifyPath';
import {
  findDirectoryArtwork,
  isTitleMarker,
  selectArtworkCandidates,
} from '../../lib/crawl/artworkNames';
import { EntryBuffer } from '../../lib/crawl/entryBuffer';
import { isIgnoredEntry, MAX_PATH_LENGTH, NO_MEDIA_FILE_NAME } from '../../lib/crawl/scope';
import { StemRanges } from '../../lib/crawl/stemRanges';
import type { ListedDirectory, ListingSlice } from '../../lib/crawl/types';
import { listArtworkDirectories } from '../../lib/crawl/videoArtwork';
import { hashText } from '../../lib/text/hash';
import type { SmbEntry } from '../../platform/smb';
import { scheduleWork } from './timeSlicing';

export type PendingDirectory = Omit<ListedDirectory, 'artwork' | 'hasTitleMarker'>;

const MAX_WHOLE_DIRECTORY_SIZE = 250;
const AVERAGE_SLICE_SIZE = 64;
const GROUPING_CHUNK_SIZE = 500;
const HASH_MODULUS = 2 ** 52;

/** Three code units hold the low 48 bits, and hash faster than decimal digits. */
function encodeInteger(value: number): string {
  return String.fromCharCode(value, value / 2 ** 16, value / 2 ** 32);
}

function hashEntry({ name, isDir, size, modifiedAt }: SmbEntry): number {
  return hashText(encodeInteger(isDir ? -1 : size) + encodeInteger(modifiedAt) + name);
}

/** A sum is independent of the order of the entries, which servers do not keep. */
function addHashes(first: number, second: number): number {
  return (first + second) % HASH_MODULUS;
}

/** Collects the pages of one directory, without the entries that are not indexed. */
export class DirectoryListing {
  readonly subdirectories: SmbEntry[] = [];
  /** The names of entries whose path exceeds `MAX_PATH_LENGTH`. */
  readonly overlongNames: string[] = [];
  hasNoMediaFile = false;
  /** Equal for two listings of one directory. */
  contentHash = 0;
  private readonly entries = new EntryBuffer();
  private readonly entryHashes: number[] = [];
  /** Chosen by hash, so that a new or changed file affects only its own slice and the previous one. */
  private readonly boundaryNames: string[] = [];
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
        this.addEntry(entry);
      }
    }
    this.artworkCandidates.push(...selectArtworkCandidates(path, entries));
    this.hasTitleMarker ||= entries.some(isTitleMarker);
    return entries;
  }

  describeDirectory(): ListedDirectory {
    const { path, qualifiedPath, parent, correction } = this.pending;
    const artwork = findDirectoryArtwork(path, this.artworkCandidates);
    return {
      path,
      qualifiedPath,
      parent,
      correction,
      artwork,
      hasTitleMarker: this.hasTitleMarker,
    };
  }

  /** Creates each slice only when `onSlice` has accepted the previous one. */
  async emitSlices(
    shareId: number,
    directory: ListedDirectory,
    onSlice: (slice: ListingSlice) => Promise<void>,
  ): Promise<void> {
    if (this.entries.length === 0) return;
    const isWholeDirectory = this.entries.length <= MAX_WHOLE_DIRECTORY_SIZE;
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
    const groups = isWholeDirectory ? [[...this.entryHashes.keys()]] : await this.groupByStem();
    for (const indexes of groups) {
      const entries = indexes.map((index) => this.entries.getEntry(index));
      const entriesHash = indexes.reduce(
        (sum, index) => addHashes(sum, this.entryHashes[index] ?? 0),
        0,
      );
      await onSlice({
        directory,
        entries,
        isWholeDirectory,
        hash: hashText(`${entriesHash}${context}`),
      });
    }
  }

  private addEntry(entry: SmbEntry): void {
    const hash = hashEntry(entry);
    this.entries.addEntry(entry);
    this.entryHashes.push(hash);
    this.contentHash = addHashes(this.contentHash, hash);
    if (hash < HASH_MODULUS / AVERAGE_SLICE_SIZE) this.boundaryNames.push(entry.name);
    if (entry.isDir) this.subdirectories.push(entry);
  }

  /** Resolves to groups of entry indexes in alphabetical order, which SQLite inserts fastest. */
  private async groupByStem(): Promise<number[][]> {
    const ranges = await scheduleWork(() => new StemRanges(this.boundaryNames));
    const groups = Array.from({ length: this.boundaryNames.length + 1 }, (): number[] => []);
    for (let start = 0; start < this.entries.length; start += GROUPING_CHUNK_SIZE) {
      const end = Math.min(start + GROUPING_CHUNK_SIZE, this.entries.length);
      await scheduleWork(() => {
        for (let index = start; index < end; index += 1)
          groups[ranges.findRangeIndex(this.entries.getEntry(index).name)]?.push(index);
      });
    }
    return groups.filter(({ length }) => length > 0);
  }
}
