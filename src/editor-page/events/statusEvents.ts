import { redoDepth, undoDepth } from '@codemirror/commands';
import type { EditorState, Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import type { EditorStatus } from '../../editor-protocol/events';
import { createStatePoster } from './createStatePoster';

function getStatus(state: EditorState): EditorStatus {
  return {
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
    lineNumber: state.doc.lineAt(state.selection.main.head).number,
    lineCount: state.doc.lines,
  };
}

export const statusEvents: Extension = ViewPlugin.define((view) => {
  const postState = createStatePoster();
  const postStatus = (): void => postState({ type: 'status', status: getStatus(view.state) });
  // The first status follows the documentLoaded event, which is posted after the plugins are created.
  queueMicrotask(postStatus);
  return { update: postStatus };
});
