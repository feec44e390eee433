import { isolateHistory } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../editor-protocol/limits';
import { postEvent } from '../events/postEvent';
import { planReplaceAll } from './planReplaceAll';
import type { Match, SearchPattern } from './SearchPattern';
import { hasUniformLineEndings } from './uniformLineEndings';

/** Offsets after the replacement are computed from its length, in which a line break counts once. */
function normalizeReplacement(replacement: string): string {
  return replacement.replace(/\r\n?/g, '\n');
}

/** Leaves the caret after the replacement. editFilter refuses a result that is over the size limit. */
export function replaceMatch(view: EditorView, { from, to }: Match, replacement: string): void {
  const insert = normalizeReplacement(replacement);
  view.dispatch({
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
    userEvent: 'input.replace',
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  });
}

export function replaceAllMatches(view: EditorView, pattern: SearchPattern, replacement: string): void {
  const plan = planReplaceAll(view.state.doc, {
    pattern,
    replacement: normalizeReplacement(replacement),
    caretOffset: view.state.selection.main.from,
    maxDocumentLength: MAX_DOCUMENT_BYTE_COUNT,
    canRewriteLineBreaks: view.state.facet(hasUniformLineEndings),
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
