export interface ChapterLine {
  kind: 'chapter' | 'part';
  /** The keyword and the number in lower case, such as "chapter 12". Equal in a table of contents and the text. */
  label: string;
}

const MAX_LINE_LENGTH = 120;
/** Hard-wrapped prose has lines of at least this length. */
const MIN_WRAPPED_LINE_LENGTH = 40;

const ROMAN_NUMERAL = '(?=[clxvi])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const UNIT = 'one|two|three|four|five|six|seven|eight|nine';
const ORDINAL_UNIT = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth';
const TEEN = '(?:ten|eleven|(?:thir|four|fif|six|seven|eigh|nine)teen)(?:th)?|twelve|twelfth';
const TENS = `(?:twen|thir|for|fif|six|seven|eigh|nine)(?:tieth|ty(?:[- ](?:${UNIT}|${ORDINAL_UNIT}))?)`;
const NUMBER = `\\d+|${ROMAN_NUMERAL}|(?:the )?(?:${TENS}|${TEEN}|${UNIT}|${ORDINAL_UNIT}|last)`;

/** Captures the keyword, the number and the rest of the line. */
const CHAPTER_LINE = new RegExp(`^\\s*(chapter|part)\\s+(${NUMBER})($|[\\s.:)–—-].*)`, 'i');

/** As in "Part one of the plan" or "Chapter 3 describes". A title follows punctuation or is capitalized. */
const SENTENCE_CONTINUATION = /^(?:\s+|-)\p{Ll}/u;
const UNFINISHED_SENTENCE_END = /[\p{Ll},;]/u;

/** Returns null unless line is a heading such as "CHAPTER 1. Loomings." or "Part Two". */
export function parseChapterLine(line: string, previousLine: string): ChapterLine | null {
  const result = line.length <= MAX_LINE_LENGTH ? CHAPTER_LINE.exec(line) : null;
  if (!result) return null;
  const [, keyword = '', number = '', rest = ''] = result;

  const followsWrappedLine =
    previousLine.length >= MIN_WRAPPED_LINE_LENGTH &&
    UNFINISHED_SENTENCE_END.test(previousLine.trimEnd().slice(-1));
  if (SENTENCE_CONTINUATION.test(rest) || (followsWrappedLine && rest.trim() !== '')) return null;

  const kind = keyword.toLowerCase() === 'part' ? 'part' : 'chapter';
  return { kind, label: `${kind} ${number.toLowerCase()}` };
}
