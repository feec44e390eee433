import type { Extension } from '@codemirror/state';
import { type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import type { GuideMarker } from '../../editor-protocol/events';
import { createStatePoster } from '../events/createStatePoster';
import { isFollowingCaret } from './followingState';
import { getGeometry } from './linePosition';

function getGuideMarker(view: EditorView): GuideMarker {
  const { guide, lineHeightPx } = getGeometry(view);
  if (!guide) return { offsetPx: 0, isVisible: false };
  return { offsetPx: guide.topPx + lineHeightPx, isVisible: isFollowingCaret(view.state) };
}

export const guideMarkerEvents: Extension = ViewPlugin.define((view) => {
  const postState = createStatePoster();
  return {
    update({ transactions }: ViewUpdate) {
      // ScrollController answers a resize with an effect. Skipping edits avoids a layout per keystroke.
      if (transactions.some(({ effects }) => effects.length > 0)) {
        postState({ type: 'guideMarker', marker: getGuideMarker(view) });
      }
    },
  };
});
