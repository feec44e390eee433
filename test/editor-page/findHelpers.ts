import type { FindResult } from '../../src/editor-protocol/events';
import type { EditorPage } from './EditorPage';
import { expect } from './fixtures';

/** Opens Find, sets the query and returns its result. */
export async function findText(editor: EditorPage, query: string, caseSensitive = false) {
  await editor.clearEvents();
  await editor.sendCommand({ type: 'openFind' });
  await editor.sendCommand({ type: 'setFindQuery', query, caseSensitive });
  return (await editor.waitForEvent('findResult')).result;
}

export async function waitForFindResult(editor: EditorPage, expected: Partial<FindResult>) {
  await expect.poll(async () => (await editor.getLastEvent('findResult'))?.result).toMatchObject(expected);
}
