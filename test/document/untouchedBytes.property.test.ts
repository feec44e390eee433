import fc from 'fast-check';
import { CHUNK_LENGTH } from '../../src/document/text/fileText';
import { detectLineEnding, LINE_BREAKS } from '../../src/document/text/lineEndings';
import { disposeDevices, flushPromises, installDeviceHooks, openDocumentFixture } from './fixtures';
import { getRunCount } from './getRunCount';

installDeviceHooks();

const RUN_COUNT = getRunCount(100);
const TIMEOUT_PER_RUN_MS = 2000;

// The model is a list of tokens, which edits never split. The long token puts chunk boundaries between others.
const CHARACTERS = [
  'a',
  ' ',
  '\t',
  'é',
  'e',
  '\u0301',
  '😀',
  '\u200d',
  '語',
  '\u2028',
  'x'.repeat(CHUNK_LENGTH),
];

const fileTokens = fc
  .subarray(['\n', '\r\n', '\r'], { minLength: 1 })
  .chain((lineBreaks) => fc.array(fc.oneof(fc.constantFrom(...CHARACTERS), fc.constantFrom(...lineBreaks))));

const edit = fc.record({
  position: fc.nat(),
  deletedCount: fc.nat(3),
  insertedTokens: fc.array(fc.oneof(fc.constantFrom(...CHARACTERS), fc.constant('\n')), { maxLength: 3 }),
});

/** The one case in which an untouched line break changes: an LF directly after a CR becomes a CRLF. */
function separateLineBreaks(tokens) {
  return tokens.map((token, index) => (token === '\n' && tokens[index - 1] === '\r' ? '\r\n' : token));
}

function getPageOffset(tokens, tokenIndex) {
  return tokens
    .slice(0, tokenIndex)
    .reduce((offset, token) => offset + (token === '\r\n' ? 1 : token.length), 0);
}

/** Applies the edits to the page, and returns the tokens that the file should then hold. */
async function applyEdits(page, initialTokens, edits) {
  const lineBreak = LINE_BREAKS[detectLineEnding(initialTokens.join(''))];
  let tokens = initialTokens;
  for (const { position, deletedCount, insertedTokens } of edits) {
    const fromIndex = position % (tokens.length + 1);
    const toIndex = fromIndex + deletedCount;
    page.applyEdit({
      from: getPageOffset(tokens, fromIndex),
      to: getPageOffset(tokens, toIndex),
      insert: insertedTokens.join(''),
    });
    await flushPromises();
    const newTokens = insertedTokens.map((token) => (token === '\n' ? lineBreak : token));
    tokens = separateLineBreaks([...tokens.slice(0, fromIndex), ...newTokens, ...tokens.slice(toIndex)]);
  }
  return tokens;
}

test.each([
  ['a save', (device) => device.workspace.closeDocument()],
  ['a crash and recovery', (device) => device.launchApp().then(() => device.openFile())],
])(
  'bytes that no edit touched are identical after %s',
  async (_name, storeEdits) => {
    const byteOrderMark = fc.constantFrom('', '\uFEFF');
    const initialTokens = fileTokens.map(separateLineBreaks);
    const property = fc.asyncProperty(
      byteOrderMark,
      initialTokens,
      fc.array(edit),
      async (mark, tokens, edits) => {
        const { device, page } = await openDocumentFixture(mark + tokens.join(''));

        const expectedTokens = await applyEdits(page, tokens, edits);
        await storeEdits(device);

        expect(device.readFile()).toBe(mark + expectedTokens.join(''));
      },
    );

    await fc.assert(property.afterEach(disposeDevices), { seed: 1, numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
