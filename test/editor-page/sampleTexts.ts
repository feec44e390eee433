import type { TextParts } from './EditorPage';

export const SENTENCE = 'It was late in the season when the tide began to keep its own hours. ';

const PARAGRAPH = `${SENTENCE.repeat(7)}\n\n`;

export const PROSE_OF_20_MB: TextParts = [{ text: PARAGRAPH, repeatCount: 43_000 }, 'The end.'];

/** "Line 001" to "Line 300". */
export const NUMBERED_LINES = Array.from(
  { length: 300 },
  (_, index) => `Line ${String(index + 1).padStart(3, '0')}`,
).join('\n');

/** Returns the offset of the start of a line of NUMBERED_LINES. */
export function getLineOffset(lineNumber: number): number {
  return (lineNumber - 1) * 'Line 001\n'.length;
}
