import type { Extension } from '@codemirror/state';
import { type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { debounce } from 'es-toolkit';
import type { EditorPosition } from '../../editor-protocol/commands';
import { findFirstVisibleOffset } from '../scrolling/linePosition';
import { createStatePoster } from './createStatePoster';
import { getLoadId } from './editEvents';

const POSITION_DELAY_MS = 200;

export function getPosition(view: EditorView): EditorPosition {
  return { cursorOffset: view.state.selection.main.head, scrollOffset: findFirstVisibleOffset(view) };
}

export const positionEvents: Extension = ViewPlugin.define(
  (view) => {
    const postState = createStatePoster();
    const schedulePost = debounce(
      () => postState({ type: 'position', loadId: getLoadId(view.state), position: getPosition(view) }),
      POSITION_DELAY_MS,
    );
    return {
      schedulePost,
      update(update: ViewUpdate) {
        if (update.docChanged || update.selectionSet) schedulePost();
      },
      destroy: () => schedulePost.cancel(),
    };
  },
  {
    eventObservers: {
      scroll() {
        this.schedulePost();
      },
      // The app blurs the editor under a sheet or dialog, which can close the document before the delay ends.
      blur() {
        this.schedulePost.flush();
      },
    },
  },
);
