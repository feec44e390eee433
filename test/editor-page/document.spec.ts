import { expect, test } from './fixtures';

test('posts each edit as a change set with the next sequence number', async ({ editor, driver }) => {
  await editor.loadDocument('');

  await driver.typeText('hi');

  await expect
    .poll(() => editor.getEvents('edit'))
    .toEqual([
      { type: 'edit', loadId: 1, sequenceNumber: 1, changes: [[0, 'h']], isReplaceAll: false },
      { type: 'edit', loadId: 1, sequenceNumber: 2, changes: [1, [0, 'i']], isReplaceAll: false },
    ]);
});
