import { isolateHistory } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../editor-protocol/limits';
import { postEvent } from '../postEvent';
import { planReplaceAll } from './planReplaceAll';
import type { Match, SearchPattern } from './SearchPattern';

/** A NUL would make the saved file open as read-only. */
function normalizeReplacement(replacement: string): string {
  return replacement.replaceAll('\0', '').replace(/\r\n?/g, '\n');
}

/** Leaves the caret after the replacement. Returns false if the result would be over the size limit. */
export function replaceMatch(view: EditorView, { from, to }: Match, replacement: string): boolean {
  const insert = normalizeReplacement(replacement);
  if (view.state.doc.length - (to - from) + insert.length > MAX_DOCUMENT_BYTE_COUNT) {
    postEvent({ type: 'insertionRefused' });
    return false;
  }
  view.dispatch({
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
    userEvent: 'input.replace',
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  });
  return true;
}

export function replaceAllMatches(view: EditorView, pattern: SearchPattern, replacement: string): void {
  const plan = planReplaceAll(view.state.doc, {
    pattern,
    replacement: normalizeReplacement(replacement),
    caretOffset: view.state.selection.main.from,
    maxDocumentLength: MAX_DOCUMENT_BYTE_COUNT,
  });
  if (!plan) {
    postEvent({ type: 'insertionRefused' });
    return;
  }
  if (plan.replacementCount > 0) {
    view.dispatch({
      changes: plan.changes,
      selection: { anchor: plan.caretOffset },
      userEvent: 'input.replace.all',
      annotations: isolateHistory.of('full'),
      scrollIntoView: true,
    });
  }
  postEvent({ type: 'allMatchesReplaced', replacementCount: plan.replacementCount });
}
