import type { ChangeSetJson } from '../../editor-protocol/events';
import { measureChanges } from './changeSets';
import { type FileText, joinChunks, splitIntoChunks, sumNormalizedLengths, type TextChunk } from './fileText';
import { createOffsetMapper, LINE_BREAKS } from './lineEndings';

interface ChunkRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The normalized offset of the chunk at startIndex. */
  startOffset: number;
}

/**
 * Finds the chunks that overlap or touch the normalized range from..to. They include the characters on both
 * sides of the range, which spliceText has to see.
 */
function findChunkRange(chunks: readonly TextChunk[], from: number, to: number): ChunkRange {
  let startIndex = 0;
  let startOffset = 0;
  let endIndex = 0;
  let endOffset = 0;
  for (let chunk = chunks[0]; chunk && endOffset <= to; chunk = chunks[endIndex]) {
    endIndex++;
    endOffset += chunk.normalizedLength;
    if (endOffset < from) {
      startIndex = endIndex;
      startOffset = endOffset;
    }
  }
  return { startIndex, endIndex, startOffset };
}

/** text starts at the document's normalized offset startOffset, and contains every changed range. */
function spliceText(text: string, startOffset: number, changes: ChangeSetJson, lineBreak: string): string {
  const pieces: string[] = [];
  let endsWithCarriageReturn = false;
  const appendPiece = (piece: string): void => {
    if (piece === '') return;
    // An LF after a lone CR would merge two line breaks into one CRLF, so that LF becomes a CRLF itself.
    if (endsWithCarriageReturn && piece[0] === '\n') pieces.push('\r');
    pieces.push(piece);
    endsWithCarriageReturn = piece[piece.length - 1] === '\r';
  };

  const mapOffset = createOffsetMapper(text);
  let normalizedOffset = -startOffset;
  let retainedStart = 0;
  for (const section of changes) {
    if (typeof section === 'number') {
      normalizedOffset += section;
    } else {
      appendPiece(text.slice(retainedStart, mapOffset(normalizedOffset)));
      appendPiece(section.slice(1).join(lineBreak));
      normalizedOffset += section[0];
      retainedStart = mapOffset(normalizedOffset);
    }
  }
  appendPiece(text.slice(retainedStart));
  return pieces.join('');
}

/**
 * Applies the editor page's changes. Untouched ranges keep their line endings, and inserted line breaks take
 * fileText.lineEnding. Throws if the changes were made for a text of another length.
 */
export function applyChanges(fileText: FileText, changes: ChangeSetJson): FileText {
  const { chunks, normalizedLength, lineEnding } = fileText;
  const { textLength, from, to } = measureChanges(changes);
  if (textLength !== normalizedLength) {
    throw new RangeError(`changes cover length ${textLength}, but normalizedLength is ${normalizedLength}`);
  }
  const { startIndex, endIndex, startOffset } = findChunkRange(chunks, from, to);
  const oldChunks = chunks.slice(startIndex, endIndex);
  const newText = spliceText(joinChunks(oldChunks), startOffset, changes, LINE_BREAKS[lineEnding]);
  const newChunks = splitIntoChunks(newText);
  return {
    ...fileText,
    chunks: chunks.slice(0, startIndex).concat(newChunks, chunks.slice(endIndex)),
    normalizedLength: normalizedLength - sumNormalizedLengths(oldChunks) + sumNormalizedLengths(newChunks),
  };
}
