import type { LineEnding, StoredText } from '../../storage/columns';
import { detectLineEnding, getNormalizedLength } from './lineEndings';

/** In UTF-16 code units. An edit copies one or two chunks and the list of chunks. */
export const CHUNK_LENGTH = 8192;

/** Never empty, and never ends between the CR and the LF of a CRLF. */
export interface TextChunk {
  readonly text: string;
  /** The length in the editor page, where every line ending is one LF. */
  readonly normalizedLength: number;
}

/** An immutable text with its file's own line endings. Successive revisions share their unchanged chunks. */
export interface FileText {
  readonly chunks: readonly TextChunk[];
  readonly normalizedLength: number;
  readonly hasByteOrderMark: boolean;
  /** The ending that new line breaks take. */
  readonly lineEnding: LineEnding;
}

/** The chunks have equal lengths, so that typing into a full chunk does not split off tiny ones. */
export function splitIntoChunks(text: string): TextChunk[] {
  const chunkLength = Math.ceil(text.length / Math.ceil(text.length / CHUNK_LENGTH));
  const chunks: TextChunk[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + chunkLength;
    if (text[end - 1] === '\r' && text[end] === '\n') end++;
    const chunkText = text.slice(start, end);
    chunks.push({ text: chunkText, normalizedLength: getNormalizedLength(chunkText) });
    start = end;
  }
  return chunks;
}

export function joinChunks(chunks: readonly TextChunk[]): string {
  return chunks.map((chunk) => chunk.text).join('');
}

export function sumNormalizedLengths(chunks: readonly TextChunk[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.normalizedLength, 0);
}

/** Detects the line ending if source has none. */
export function createFileText(source: {
  text: string;
  hasByteOrderMark: boolean;
  lineEnding?: LineEnding;
}): FileText {
  const chunks = splitIntoChunks(source.text);
  return {
    chunks,
    normalizedLength: sumNormalizedLengths(chunks),
    hasByteOrderMark: source.hasByteOrderMark,
    lineEnding: source.lineEnding ?? detectLineEnding(source.text),
  };
}

export function serializeFileText({ chunks, hasByteOrderMark, lineEnding }: FileText): StoredText {
  return { text: joinChunks(chunks), hasByteOrderMark, lineEnding };
}
