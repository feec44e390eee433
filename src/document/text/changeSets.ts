import type { ChangeSetJson } from '../../editor-protocol/events';

/** All values are normalized offsets or lengths in the text before the changes. */
export interface ChangeSetExtent {
  textLength: number;
  deletedLength: number;
  /** The start of the first change. */
  from: number;
  /** The end of the last change. */
  to: number;
}

export function measureChanges(changes: ChangeSetJson): ChangeSetExtent {
  let offset = 0;
  let deletedLength = 0;
  let from: number | null = null;
  let to = 0;
  for (const section of changes) {
    if (typeof section === 'number') {
      offset += section;
    } else {
      from ??= offset;
      deletedLength += section[0];
      offset += section[0];
      to = offset;
    }
  }
  return { textLength: offset, deletedLength, from: from ?? 0, to };
}

/** Returns the largest length up to maxLength for which isEqualRange(0, length) holds, by bisection. */
function findCommonLength(maxLength: number, isEqualRange: (from: number, to: number) => boolean): number {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isEqualRange(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the one replacement that turns oldText into newText. Both have LF line endings. */
export function diffTexts(oldText: string, newText: string): ChangeSetJson {
  const shorterLength = Math.min(oldText.length, newText.length);
  const prefixLength = findCommonLength(shorterLength, (from, to) =>
    newText.startsWith(oldText.slice(from, to), from),
  );
  const suffixLength = findCommonLength(shorterLength - prefixLength, (from, to) =>
    newText.endsWith(oldText.slice(oldText.length - to, oldText.length - from), newText.length - from),
  );
  const insertedLines = newText.slice(prefixLength, newText.length - suffixLength).split('\n');
  return [prefixLength, [oldText.length - prefixLength - suffixLength, ...insertedLines], suffixLength];
}
