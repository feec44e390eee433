import { ChangeSet, Text } from '@codemirror/state';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { countWords } from '../../text/countWords';
import { runToCompletion } from '../../text/runInSlices';
import { addChanges, countWordsInRange, NOTHING_CHANGED, recountChunks } from './chunkCounts';
import { countCharacters } from './countCharacters';

/** Small enough for chunk boundaries to fall inside words, surrogate pairs and emoji sequences. */
const SMALL_LIMITS = { maxChunkLength: 7, contextLength: 32 };

const unit = fc.constantFrom('a', 'sea', ' ', '\n', '’', '-', '海', '𠮷', 'e\u0301', '👩‍👧', '🇫🇷');
const arbitraryText = (maxLength) => fc.string({ unit, maxLength, size: 'max' });
const arbitraryEdit = fc.record({ offset: fc.nat(), deletedLength: fc.nat(8), insert: arbitraryText(3) });

function countChunks(doc, limits) {
  return runToCompletion(recountChunks(doc, [], NOTHING_CHANGED, limits));
}

function createChanges(doc, { offset, deletedLength, insert }) {
  const from = offset % (doc.length + 1);
  return ChangeSet.of({ from, to: Math.min(from + deletedLength, doc.length), insert }, doc.length);
}

test('incremental counts equal a full recount', () => {
  const editBatches = fc.array(fc.array(arbitraryEdit, { maxLength: 3 }), { maxLength: 6 });

  fc.assert(
    fc.property(arbitraryText(80), editBatches, (text, batches) => {
      let doc = Text.of(text.split('\n'));
      let chunks = countChunks(doc, SMALL_LIMITS);
      for (const edits of batches) {
        let unchangedEnds = NOTHING_CHANGED;
        for (const edit of edits) {
          const changes = createChanges(doc, edit);
          unchangedEnds = addChanges(unchangedEnds, changes);
          doc = changes.apply(doc);
        }
        chunks = runToCompletion(recountChunks(doc, chunks, unchangedEnds, SMALL_LIMITS));
      }

      expect(sumBy(chunks, (chunk) => chunk.wordCount)).toBe(countWords(doc.toString()));
      expect(sumBy(chunks, (chunk) => chunk.characterCount)).toBe(countCharacters(doc.toString()));
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('a keystroke in a long line without spaces recounts at most three chunks', () => {
  const doc = Text.of(['海'.repeat(500_000)]);
  const changes = ChangeSet.of({ from: 250_000, insert: '海' }, doc.length);

  const task = recountChunks(changes.apply(doc), countChunks(doc), addChanges(NOTHING_CHANGED, changes));

  // The task yields once for each chunk that it counts.
  expect([...task].length).toBeLessThanOrEqual(3);
});

test('the words in a range equal the words of its text', () => {
  const text = 'don’t stop 海𠮷 well-known\n'.repeat(2000);
  const doc = Text.of(text.split('\n'));
  const chunks = countChunks(doc);

  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(text.length), (anchor, head) => {
      const [from, to] = [Math.min(anchor, head), Math.max(anchor, head)];
      expect(countWordsInRange(doc, chunks, from, to)).toBe(countWords(text.slice(from, to)));
    }),
    { seed: 6, numRuns: 50 },
  );
});
