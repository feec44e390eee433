import type { LineEnding } from '../../storage/columns';

export const LINE_BREAKS: Record<LineEnding, string> = { lf: '\n', crlf: '\r\n', cr: '\r' };

/** Counting every line break of a 20 MB file would delay its opening. */
const DETECTION_SAMPLE_LENGTH = 500_000;

function countOccurrences(text: string, substring: string): number {
  return text.split(substring).length - 1;
}

/** Returns the most frequent ending in the first DETECTION_SAMPLE_LENGTH code units. Ties go to LF, then CRLF. */
export function detectLineEnding(text: string): LineEnding {
  const sample = text.slice(0, DETECTION_SAMPLE_LENGTH);
  if (!sample.includes('\r')) return 'lf';
  const crlfCount = countOccurrences(sample, '\r\n');
  const lfCount = countOccurrences(sample, '\n') - crlfCount;
  const crCount = countOccurrences(sample, '\r') - crlfCount;
  if (lfCount >= crlfCount && lfCount >= crCount) return 'lf';
  return crlfCount >= crCount ? 'crlf' : 'cr';
}

/** Returns text as the editor page holds it. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Returns the length of normalizeLineEndings(text). */
export function getNormalizedLength(text: string): number {
  return text.includes('\r') ? text.length - countOccurrences(text, '\r\n') : text.length;
}

/** Returns a function from normalized offsets, which must not decrease between calls, to offsets in text. */
export function createOffsetMapper(text: string): (normalizedOffset: number) => number {
  let passedCrlfCount = 0;
  let nextCrlfOffset = text.indexOf('\r\n');
  return (normalizedOffset) => {
    while (nextCrlfOffset !== -1 && nextCrlfOffset < normalizedOffset + passedCrlfCount) {
      passedCrlfCount++;
      nextCrlfOffset = text.indexOf('\r\n', nextCrlfOffset + 2);
    }
    return normalizedOffset + passedCrlfCount;
  };
}
