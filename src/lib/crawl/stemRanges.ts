import { parseSidecarName } from './artworkNames';

/**
 * Divides the names of a directory into alphabetical ranges of their stems. A file is in one range
 * with its artwork, its RAW file and its clip.
 */
export class StemRanges {
  private readonly firstStems: string[];

  /** Each of `boundaryNames` starts a range. */
  constructor(boundaryNames: string[]) {
    this.firstStems = boundaryNames.map((name) => parseSidecarName(name).baseStem).sort();
  }

  /** From 0 to the number of boundaries. */
  findRangeIndex(name: string): number {
    const { baseStem } = parseSidecarName(name);
    let low = 0;
    let high = this.firstStems.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (baseStem < (this.firstStems[middle] ?? '')) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
