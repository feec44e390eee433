/** Two adjacent code units from these ranges are always separate characters. */
const SIMPLE_RANGES = [
  '\\0-\\u02ff\\u1e00-\\u1fff', // Latin and accented Greek
  '\\u0370-\\u0482', // Greek and Cyrillic
  '\\u05d0-\\u05ea\\u0620-\\u064a', // Hebrew and Arabic letters
  '\\u2010-\\u2027\\u3000-\\u3029\\uff01-\\uff60', // Punctuation and full-width forms
  '\\u3041-\\u3096\\u30a0-\\u9fff\\uac00-\\ud7a3', // Kana, Han and composed Hangul
].join('');

/** Code units outside SIMPLE_RANGES, and the one after them, which the last may join to its cluster. */
const COMPLEX_RUN = new RegExp(`[^${SIMPLE_RANGES}]+[${SIMPLE_RANGES}]?`, 'g');

const segmenter = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

function countLineBreaks(text: string): number {
  let lineBreakCount = 0;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) lineBreakCount++;
  return lineBreakCount;
}

/**
 * Counts the grapheme clusters of text, without its LF line breaks. Intl.Segmenter takes seconds for a
 * large document, so it sees only the runs that need it.
 */
export function countCharacters(text: string): number {
  let characterCount = text.length - countLineBreaks(text);
  for (const { 0: run, index } of text.matchAll(COMPLEX_RUN)) {
    // The run can start with a mark that belongs to the preceding character.
    const clusters = text.slice(Math.max(0, index - 1), index + run.length);
    characterCount -= clusters.length - [...segmenter.segment(clusters)].length;
  }
  return characterCount;
}
