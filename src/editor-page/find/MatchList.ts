import { sortedIndex } from 'es-toolkit/compat';
import type { Match } from './SearchPattern';

/** Sorted, non-overlapping matches. Two number arrays hold millions of them without an object for each. */
export class MatchList {
  constructor(
    private readonly startOffsets: readonly number[] = [],
    private readonly endOffsets: readonly number[] = [],
    /** True if the document has further matches after the last one. */
    readonly isCapped = false,
  ) {}

  get count(): number {
    return this.startOffsets.length;
  }

  getMatch(index: number): Match | null {
    const from = this.startOffsets[index];
    const to = this.endOffsets[index];
    return from === undefined || to === undefined ? null : { from, to };
  }

  /** Returns the index of the first match that starts at or after offset, or count if there is none. */
  findIndexAtOrAfter(offset: number): number {
    return sortedIndex(this.startOffsets, offset);
  }

  /** Maps -1 to the last match and count to the first. Returns -1 if the list is empty. */
  wrapIndex(index: number): number {
    return this.count === 0 ? -1 : (index + this.count) % this.count;
  }
}
