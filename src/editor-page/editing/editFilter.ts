import {
  type ChangeSpec,
  EditorState,
  type Extension,
  StateEffect,
  type Transaction,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../editor-protocol/limits';
import { postEvent } from '../events/postEvent';

/** A NUL makes a file reopen read-only, and UTF-8 cannot encode an unpaired surrogate. */
const UNSAVABLE_CODE_UNIT = /[\0\ud800-\udfff]/gu;

const refuseInsertion = StateEffect.define();

/** Returns a deletion, in offsets of the new text, for each unsavable code unit that transaction leaves. */
function findUnsavableCodeUnits({ changes, newDoc }: Transaction): ChangeSpec[] {
  let changedFrom = newDoc.length;
  let changedTo = 0;
  changes.iterChangedRanges((_fromBefore, _toBefore, from, to) => {
    changedFrom = Math.min(changedFrom, from);
    changedTo = to;
  });
  // A change can unpair the code unit next to it. The unit beyond that one is read only as its context.
  const sliceFrom = Math.max(0, changedFrom - 2);
  const matches = newDoc.sliceString(sliceFrom, changedTo + 2).matchAll(UNSAVABLE_CODE_UNIT);
  return Array.from(matches, (match) => sliceFrom + match.index)
    .filter((offset) => offset >= changedFrom - 1 && offset <= changedTo)
    .map((offset) => ({ from: offset, to: offset + 1 }));
}

const transactionFilter = EditorState.transactionFilter.of((transaction) => {
  if (!transaction.docChanged) return transaction;
  if (transaction.startState.readOnly) return [];
  const { length, newLength } = transaction.changes;
  if (newLength > MAX_DOCUMENT_BYTE_COUNT && newLength > length) return { effects: refuseInsertion.of(null) };
  const deletions = findUnsavableCodeUnits(transaction);
  return deletions.length === 0 ? transaction : [transaction, { changes: deletions, sequential: true }];
});

const refusalListener = EditorView.updateListener.of(({ transactions }) => {
  if (transactions.some(({ effects }) => effects.some((effect) => effect.is(refuseInsertion)))) {
    postEvent({ type: 'insertionRefused' });
  }
});

/** Keeps the text savable, whether an edit comes from a key, an input method, the clipboard or a command. */
export const editFilter: Extension = [transactionFilter, refusalListener];
