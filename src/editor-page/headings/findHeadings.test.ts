import { Text } from '@codemirror/state';
import { findHeadings } from './findHeadings';

const WRAPPED_LINE = 'He had been at sea for eleven years, and for the most';

const listHeadings = (...lines) => findHeadings(Text.of(lines));
const listTitles = (...lines) => listHeadings(...lines).map(({ title }) => title);
const listLineNumbers = (...lines) => listHeadings(...lines).map(({ lineNumber }) => lineNumber);
const createChapter = (title) => [title, '', 'Some text.', ''];

describe('Markdown', () => {
  test('the number of hashes is the level', () => {
    expect(listHeadings('# Sea', 'text', '### Tide ###')).toEqual([
      { title: 'Sea', level: 1, lineNumber: 1 },
      { title: 'Tide', level: 3, lineNumber: 3 },
    ]);
  });

  test('an underlined line is a heading', () => {
    expect(listHeadings('Sea', '===', '', 'Tide', '---')).toEqual([
      { title: 'Sea', level: 1, lineNumber: 1 },
      { title: 'Tide', level: 2, lineNumber: 4 },
    ]);
  });

  test.each([
    ['a hashtag', ['#sea']],
    ['seven hashes', ['####### Sea']],
    ['a marker without a title', ['# ']],
    ['indented code', ['    # Sea']],
    ['a thematic break', ['Text.', '', '---']],
    ['front matter', ['---', 'title: Sea', '---']],
  ])('%s is not a heading', (_description, lines) => {
    expect(listHeadings(...lines)).toEqual([]);
  });

  test.each(['```', '~~~'])('lines between %s fences are skipped', (fence) => {
    expect(listTitles(`${fence}sh`, '# comment', 'Chapter 1', fence, '# Sea')).toEqual(['Sea']);
  });

  test('a shorter fence does not close a code block', () => {
    expect(listTitles('````', '```', '# comment', '````', '# Sea')).toEqual(['Sea']);
  });

  test('a long title is cut at 120 characters', () => {
    expect(listTitles(`# ${'😀'.repeat(500)}`)).toEqual(['😀'.repeat(120)]);
  });
});

describe('chapter lines', () => {
  test.each([
    'Chapter 1',
    'CHAPTER 12. Loomings.',
    'Chapter XIV',
    'Chapter Twenty-one',
    'Chapter the First',
    'chapter 3: the sea',
    'Part Two — The Sea',
    'PART II The Sea',
  ])('%s is a heading', (line) => {
    expect(listTitles('The end.', line)).toEqual([line]);
  });

  test.each([
    'part of the gunwale to which he then clung',
    'part. Upon opening my eyes then',
    'chapter Colnett and Cuvier have been referred to.',
    'Part of me stayed.',
    'Part one of the plan was simple.',
    'Chapter 3 describes the whale.',
    'Partly cloudy',
  ])('%s is prose', (line) => {
    expect(listTitles('', line)).toEqual([]);
  });

  test('a line that continues a wrapped sentence is prose', () => {
    expect(listTitles(WRAPPED_LINE, 'part I. He knew it.')).toEqual([]);
  });

  test('chapters are one level below parts', () => {
    expect(listHeadings('Part One', 'Chapter 1').map(({ level }) => level)).toEqual([1, 2]);
  });

  test('an underlined chapter line is listed once', () => {
    expect(listTitles('Chapter 1', '=========')).toEqual(['Chapter 1']);
  });
});

describe('table of contents', () => {
  const contents = ['Chapter 1. Sea', '', 'Chapter 2. Of the Tide and', 'the Moon', '', 'Chapter 3. Sky', ''];

  test('each chapter is listed at its text', () => {
    const chapters = ['Chapter 1', 'Chapter 2', 'Chapter 3'].flatMap(createChapter);
    expect(listLineNumbers(...contents, ...chapters)).toEqual([8, 12, 16]);
  });

  test('the entry of an unwritten chapter is kept', () => {
    const chapters = ['Chapter 1', 'Chapter 2'].flatMap(createChapter);
    expect(listTitles(...contents, ...chapters)).toEqual(['Chapter 3. Sky', 'Chapter 1', 'Chapter 2']);
  });

  test('chapter numbers that restart in each part are kept', () => {
    const outline = ['Part One', 'Chapter 1', 'Chapter 2', 'Part Two', 'Chapter 1', 'Chapter 2'];
    expect(listTitles(...outline)).toEqual(outline);
  });
});
