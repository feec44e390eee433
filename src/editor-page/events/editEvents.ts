import { type EditorState, type Extension, Facet, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { postEvent } from './postEvent';

const loadIdFacet = Facet.define<number, number>({ combine: ([loadId]) => loadId ?? 0 });

const sequenceNumberField = StateField.define<number>({
  create: () => 0,
  update: (sequenceNumber, transaction) => (transaction.docChanged ? sequenceNumber + 1 : sequenceNumber),
});

export function getLoadId(state: EditorState): number {
  return state.facet(loadIdFacet);
}

/** Returns the sequence number of the last edit, or 0 if the document is unedited. */
export function getSequenceNumber(state: EditorState): number {
  return state.field(sequenceNumberField);
}

export function postFullText(state: EditorState): void {
  postEvent({
    type: 'fullText',
    loadId: getLoadId(state),
    sequenceNumber: getSequenceNumber(state),
    text: state.doc.toString(),
  });
}

const editListener = EditorView.updateListener.of(({ transactions }) => {
  for (const transaction of transactions) {
    if (!transaction.docChanged) continue;
    postEvent({
      type: 'edit',
      loadId: getLoadId(transaction.state),
      sequenceNumber: getSequenceNumber(transaction.state),
      changes: transaction.changes.toJSON(),
      isReplaceAll: transaction.isUserEvent('input.replace.all'),
    });
  }
});

/** Posts every change to the text at once, as a numbered edit of loadId. */
export function createEditEvents(loadId: number): Extension {
  return [loadIdFacet.of(loadId), sequenceNumberField, editListener];
}
