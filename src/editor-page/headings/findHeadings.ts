import type { Text } from '@codemirror/state';
import type { Heading } from '../../editor-protocol/events';
import { type ChapterLine, parseChapterLine } from './parseChapterLine';
import { removeTableOfContents } from './removeTableOfContents';

/** In code points. */
const MAX_TITLE_LENGTH = 120;
const TITLE_PREFIX = new RegExp(`^.{0,${MAX_TITLE_LENGTH}}`, 'su');

/** "## Title". Captures the marker. */
const ATX_MARKER = /^ {0,3}(#{1,6})[ \t]/;
const ATX_CLOSING_MARKER = /(?:^|[ \t])#+$/;
/** The line under a title. Shorter underlines are valid Markdown, but more often the start of a list. */
const SETEXT_UNDERLINE = /^ {0,3}(?:={3,}|-{3,})[ \t]*$/;
/** Captures the marker. A backtick after it makes the line inline code. */
const CODE_FENCE = /^ {0,3}(`{3,}(?=[^`]*$)|~{3,})/;

function createTitle(text: string): string {
  return TITLE_PREFIX.exec(text.trim())?.[0] ?? '';
}

function isBlank(line: string): boolean {
  return line.trim() === '';
}

/** Returns the lines of doc, with those of fenced code blocks and their fences emptied. */
function* iterateProseLines(doc: Text): Generator<string, void, void> {
  let openingMarker: string | null = null;
  for (const line of doc.iterLines()) {
    const marker: string | null = CODE_FENCE.exec(line)?.[1] ?? null;
    yield (openingMarker ?? marker) ? '' : line;
    if (openingMarker === null) openingMarker = marker;
    else if (marker?.startsWith(openingMarker) && line.trim() === marker) openingMarker = null;
  }
}

function parseAtxHeading(line: string, lineNumber: number): Heading | null {
  const marker = ATX_MARKER.exec(line);
  if (!marker?.[1]) return null;
  const title = createTitle(line.slice(marker[0].length)).replace(ATX_CLOSING_MARKER, '').trim();
  return title === '' ? null : { title, level: marker[1].length, lineNumber };
}

/** Returns the Markdown headings and the "Chapter" and "Part" lines of doc, in order. */
export function findHeadings(doc: Text): Heading[] {
  const markdownHeadings: Heading[] = [];
  const chapterLines: (ChapterLine & { title: string; lineNumber: number })[] = [];
  let lineNumber = 0;
  let previousLine = '';
  /** True if previousLine is the first line of a paragraph, and not already a heading. */
  let canUnderline = false;

  for (const line of iterateProseLines(doc)) {
    lineNumber++;
    const atxHeading = parseAtxHeading(line, lineNumber);
    const chapterLine = parseChapterLine(line, previousLine);
    const isUnderline = SETEXT_UNDERLINE.test(line);
    if (atxHeading) {
      markdownHeadings.push(atxHeading);
    } else if (chapterLine) {
      chapterLines.push({ ...chapterLine, title: createTitle(line), lineNumber });
    } else if (isUnderline && canUnderline && previousLine.length <= MAX_TITLE_LENGTH) {
      const level = line.includes('=') ? 1 : 2;
      markdownHeadings.push({ title: createTitle(previousLine), level, lineNumber: lineNumber - 1 });
    }
    canUnderline = !atxHeading && !chapterLine && !isUnderline && isBlank(previousLine) && !isBlank(line);
    previousLine = line;
  }

  const hasParts = chapterLines.some(({ kind }) => kind === 'part');
  const chapterHeadings = removeTableOfContents(chapterLines).map(({ kind, title, lineNumber }) => ({
    title,
    level: hasParts && kind === 'chapter' ? 2 : 1,
    lineNumber,
  }));
  return [...markdownHeadings, ...chapterHeadings].sort((a, b) => a.lineNumber - b.lineNumber);
}
