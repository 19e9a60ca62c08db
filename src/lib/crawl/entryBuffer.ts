import type { SmbEntry } from '../../platform/smb';

const BLOCK_SIZE = 512;
const NUMBERS_PER_ENTRY = 4;

interface Block {
  /** The concatenated names. */
  names: string;
  /** For each entry: the end of its name in `names`, `isDir`, `size` and `modifiedAt`. */
  numbers: Float64Array;
}

function packBlock(entries: SmbEntry[]): Block {
  const numbers = new Float64Array(entries.length * NUMBERS_PER_ENTRY);
  let nameEnd = 0;
  entries.forEach(({ name, isDir, size, modifiedAt }, index) => {
    nameEnd += name.length;
    numbers.set([nameEnd, Number(isDir), size, modifiedAt], index * NUMBERS_PER_ENTRY);
  });
  return { names: entries.map(({ name }) => name).join(''), numbers };
}

function unpackEntry({ names, numbers }: Block, index: number): SmbEntry {
  const offset = index * NUMBERS_PER_ENTRY;
  return {
    name: names.slice(numbers[offset - NUMBERS_PER_ENTRY] ?? 0, numbers[offset]),
    isDir: numbers[offset + 1] === 1,
    size: numbers[offset + 2] ?? 0,
    modifiedAt: numbers[offset + 3] ?? 0,
  };
}

/** A list of entries that takes less than half the memory of an array of objects. */
export class EntryBuffer {
  length = 0;
  private readonly blocks: Block[] = [];
  private unpackedEntries: SmbEntry[] = [];

  addEntry(entry: SmbEntry): void {
    this.length += 1;
    if (this.unpackedEntries.push(entry) < BLOCK_SIZE) return;
    this.blocks.push(packBlock(this.unpackedEntries));
    this.unpackedEntries = [];
  }

  /** The result may lack `directoryId`. */
  getEntry(index: number): SmbEntry {
    const block = this.blocks[Math.floor(index / BLOCK_SIZE)];
    const indexInBlock = index % BLOCK_SIZE;
    return block
      ? unpackEntry(block, indexInBlock)
      : (this.unpackedEntries[indexInBlock] as SmbEntry);
  }
}
