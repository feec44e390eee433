import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

const MAX_TAP_DISTANCE_PX = 10;
const MAX_TAP_DURATION_MS = 500;

function isTap(down: PointerEvent, up: PointerEvent): boolean {
  const distancePx = Math.hypot(up.clientX - down.clientX, up.clientY - down.clientY);
  return distancePx <= MAX_TAP_DISTANCE_PX && up.timeStamp - down.timeStamp <= MAX_TAP_DURATION_MS;
}

/** Calls onTap after a tap or click. Unlike the click event, it excludes drags and long presses. */
export function observeTaps(onTap: (view: EditorView) => void): Extension {
  let downEvent: PointerEvent | null = null;
  return EditorView.domEventObservers({
    pointerdown(event) {
      downEvent = event;
    },
    pointerup(event, view) {
      if (downEvent && isTap(downEvent, event)) onTap(view);
      downEvent = null;
    },
  });
}
