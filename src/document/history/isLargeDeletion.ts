const SENTENCE_LENGTH = 20;
const PARAGRAPH_LENGTH = 200;

/** A snapshot copies the whole text, so a long text needs a deletion of at least this fraction. */
const MIN_DELETED_FRACTION = 0.001;

/** A deletion is large if it removes the whole text, half of a short text, or a paragraph. */
export function isLargeDeletion(deletedLength: number, textLength: number): boolean {
  if (deletedLength === textLength) return deletedLength > 1;
  if (deletedLength >= textLength / 2) return deletedLength >= SENTENCE_LENGTH;
  return deletedLength >= Math.max(PARAGRAPH_LENGTH, textLength * MIN_DELETED_FRACTION);
}
