import { expect, test } from './fixtures';

async function requestHeadings(editor) {
  await editor.sendCommand({ type: 'requestHeadings' });
  return (await editor.waitForEvent('headings')).headings;
}

test('lists Markdown headings and chapter lines in order', async ({ editor }) => {
  await editor.loadDocument('# Sea\r\n\r\nCHAPTER 1. Loomings.\r\n```\r\n# code\r\n```\r\n## Tide');

  expect(await requestHeadings(editor)).toEqual([
    { title: 'Sea', level: 1, lineNumber: 1 },
    { title: 'CHAPTER 1. Loomings.', level: 1, lineNumber: 3 },
    { title: 'Tide', level: 2, lineNumber: 7 },
  ]);
});

test('answers with an empty list for a document without headings', async ({ editor }) => {
  await editor.loadDocument('Part of me stayed.');

  expect(await requestHeadings(editor)).toEqual([]);
});

test('lists thousands of headings', async ({ editor }) => {
  await editor.loadDocument([{ text: '# Tide\n\nText.\n\n', repeatCount: 5000 }]);

  expect(await requestHeadings(editor)).toHaveLength(5000);
});
