import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { observeTaps } from './observeTaps';
import { postEvent } from './postEvent';

const POINTER_MOVE_INTERVAL_MS = 250;

let lastPointerMove = { screenX: NaN, screenY: NaN };
let lastPostTimeMs = -Infinity;

function handlePointerMove({ pointerType, screenX, screenY, timeStamp }: PointerEvent): void {
  // WebKit repeats the last event when the text scrolls under a stationary pointer.
  const hasMoved = screenX !== lastPointerMove.screenX || screenY !== lastPointerMove.screenY;
  lastPointerMove = { screenX, screenY };
  if (pointerType !== 'mouse' || !hasMoved || timeStamp - lastPostTimeMs < POINTER_MOVE_INTERVAL_MS) return;
  lastPostTimeMs = timeStamp;
  postEvent({ type: 'pointerMove' });
}

/** Reports the input that makes the app show its top bar. */
export const pointerEvents: Extension = [
  observeTaps(() => postEvent({ type: 'tap' })),
  EditorView.domEventObservers({ pointermove: handlePointerMove }),
];
