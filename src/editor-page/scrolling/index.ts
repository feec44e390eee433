import type { Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import { observeTaps } from '../events/observeTaps';
import { followingField } from './followingState';
import { guideMarkerEvents } from './guideMarkerEvents';
import { longLineField } from './longLines';
import { observeLayout } from './observeLayout';
import { ScrollController } from './ScrollController';
import { scrollPadding } from './scrollPadding';

const controllerPlugin = ViewPlugin.define(
  (view, scrollOffset: number) => new ScrollController(view, scrollOffset),
  {
    eventObservers: {
      pointerdown: ScrollController.prototype.handleUserInput,
      wheel: ScrollController.prototype.handleUserInput,
      scroll: ScrollController.prototype.handleScroll,
    },
  },
);

/**
 * Keeps the caret at the guide in typewriter mode, and clear of the covered edges otherwise. The page opens
 * with the character at scrollOffset on its first visible line, and then realigns the caret if it is visible.
 */
export function createScrolling(scrollOffset: number): Extension {
  return [
    followingField,
    longLineField,
    scrollPadding,
    controllerPlugin.of(scrollOffset),
    observeLayout((view) => view.plugin(controllerPlugin)?.handleLayoutChange()),
    observeTaps((view) => view.plugin(controllerPlugin)?.handleTap()),
    guideMarkerEvents,
  ];
}
