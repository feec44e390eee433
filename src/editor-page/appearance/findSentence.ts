/** Bounds the work in a paragraph of any length. A longer sentence is cut at this distance from offset. */
const SEARCH_RADIUS = 1000;

const sentenceSegmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });

/** Returns the range of the sentence of paragraph that a caret at offset is writing. */
export function findSentence(paragraph: string, offset: number): { from: number; to: number } {
  const sliceFrom = Math.max(0, offset - SEARCH_RADIUS);
  const slice = paragraph.slice(sliceFrom, offset + SEARCH_RADIUS);
  // After a final space, a capital letter stands in for the sentence that the writer is about to start.
  const text = slice.endsWith(' ') ? `${slice}A` : slice;
  const sentence = sentenceSegmenter.segment(text).containing(Math.min(offset - sliceFrom, text.length - 1));
  if (!sentence) return { from: offset, to: offset };
  const from = sliceFrom + sentence.index;
  return { from, to: Math.min(from + sentence.segment.length, paragraph.length) };
}
