import type { ChangeDesc, Text } from '@codemirror/state';
import { sumBy } from 'es-toolkit';
import { countWords } from '../../text/countWords';
import type { Task } from '../../text/runInSlices';
import { countCharacters } from './countCharacters';

/** The words and characters that start between from and to. The counts of adjacent chunks add up. */
export interface Chunk {
  from: number;
  to: number;
  wordCount: number;
  characterCount: number;
}

/** How many code units at the start and at the end of a document have not been edited. */
export interface UnchangedEnds {
  prefixLength: number;
  suffixLength: number;
}

export const NOTHING_CHANGED: UnchangedEnds = { prefixLength: Infinity, suffixLength: Infinity };

/** Both in UTF-16 code units. */
export interface ChunkLimits {
  maxChunkLength: number;
  /** How much of the preceding text can decide whether a word or a character starts at an offset. */
  contextLength: number;
}

/** The longest context is a row of flags, which pair up from its start. This one holds 256 of them. */
const DEFAULT_LIMITS: ChunkLimits = { maxChunkLength: 8192, contextLength: 1024 };

export function addChanges(unchangedEnds: UnchangedEnds, changes: ChangeDesc): UnchangedEnds {
  let { prefixLength, suffixLength } = unchangedEnds;
  const { length } = changes;
  changes.iterChangedRanges((from, to) => {
    prefixLength = Math.min(prefixLength, from);
    suffixLength = Math.min(suffixLength, length - to);
  });
  return { prefixLength, suffixLength };
}

/** Subtracting the counts of the context leaves out a word or character that starts before from. */
function countChunk(doc: Text, from: number, to: number, contextLength: number): Chunk {
  const contextStart = Math.max(0, from - contextLength);
  const text = doc.sliceString(contextStart, to);
  const context = text.slice(0, from - contextStart);
  return {
    from,
    to,
    wordCount: countWords(text) - countWords(context),
    characterCount: countCharacters(text) - countCharacters(context),
  };
}

/** Returns chunks that cover doc. previousChunks cover an earlier version, and are reused at its unchangedEnds. */
export function* recountChunks(
  doc: Text,
  previousChunks: readonly Chunk[],
  { prefixLength, suffixLength }: UnchangedEnds,
  { maxChunkLength, contextLength }: ChunkLimits = DEFAULT_LIMITS,
): Task<Chunk[]> {
  const previousLength = previousChunks[previousChunks.length - 1]?.to ?? 0;
  const shift = doc.length - previousLength;
  const chunks = previousChunks.filter((chunk) => chunk.to <= prefixLength);
  const suffixChunks = previousChunks
    .slice(chunks.length)
    .filter((chunk) => chunk.from - contextLength >= previousLength - suffixLength)
    .map((chunk) => ({ ...chunk, from: chunk.from + shift, to: chunk.to + shift }));

  const start = chunks[chunks.length - 1]?.to ?? 0;
  const end = suffixChunks[0]?.from ?? doc.length;
  // Equal lengths keep repeated edits from splitting off ever more small chunks.
  const chunkLength = Math.ceil((end - start) / Math.ceil((end - start) / maxChunkLength));
  for (let from = start; from < end; from += chunkLength) {
    chunks.push(countChunk(doc, from, Math.min(from + chunkLength, end), contextLength));
    yield;
  }
  return chunks.concat(suffixChunks);
}

/** Equals countWords of the text between from and to, but reads only the text near its two ends. */
export function countWordsInRange(doc: Text, chunks: readonly Chunk[], from: number, to: number): number {
  const { contextLength } = DEFAULT_LIMITS;
  const innerChunks = chunks.filter((chunk) => chunk.from - contextLength >= from && chunk.to <= to);
  const innerStart = innerChunks[0]?.from ?? to;
  const innerEnd = innerChunks[innerChunks.length - 1]?.to ?? to;
  return (
    countWords(doc.sliceString(from, innerStart)) +
    sumBy(innerChunks, (chunk) => chunk.wordCount) +
    (innerEnd < to ? countChunk(doc, innerEnd, to, contextLength).wordCount : 0)
  );
}
