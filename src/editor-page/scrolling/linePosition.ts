import { EditorSelection, type SelectionRange } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { getConfiguration, getLineHeightPx } from '../configuration';
import { computeGeometry, getTextTopPx, type PageGeometry } from './geometry';
import { setReadingOffset } from './longLines';

/** The visual line that contains cursor, and the distance of its top from the top of the page. */
export interface LinePosition {
  cursor: SelectionRange;
  topPx: number;
}

const MAX_STEP_COUNT = 5;

export function getGeometry(view: EditorView): PageGeometry {
  return computeGeometry(getConfiguration(view.state), window.innerHeight);
}

/** At a soft wrap one offset belongs to two visual lines. The result's assoc selects the caret's. */
export function getCaret(view: EditorView): SelectionRange {
  const { main } = view.state.selection;
  return main.empty ? main : EditorSelection.cursor(main.head, main.head > main.anchor ? -1 : 1);
}

/** Completes CodeMirror's pending layout. Returns null if the line is not rendered. */
export function measureLineTopPx(view: EditorView, cursor: SelectionRange): number | null {
  const rectangle = view.coordsAtPos(cursor.head, cursor.assoc < 0 ? -1 : 1);
  if (!rectangle) return null;
  // The rectangle has the font's height and is centered in the line.
  return (rectangle.top + rectangle.bottom - getLineHeightPx(getConfiguration(view.state))) / 2;
}

export function findFirstVisibleOffset(view: EditorView): number {
  const geometry = getGeometry(view);
  const y = getTextTopPx(geometry) + geometry.lineHeightPx / 2;
  return view.posAtCoords({ x: 0, y }, false);
}

export function scrollByPx(view: EditorView, distancePx: number): void {
  if (Math.abs(distancePx) <= 0.5) return;
  view.scrollDOM.scrollTop += Math.round(distancePx);
  view.requestMeasure();
}

/** Renders the text around offset and scrolls it to about the center of the page. */
export function centerTextOffset(view: EditorView, offset: number): void {
  view.dispatch({ effects: EditorView.scrollIntoView(offset, { y: 'center' }) });
  // In a very tall document, CodeMirror scales down the text that it does not render. It can then alternate
  // forever between the text at the scroll offset and a target near it, so the search starts at the far end.
  const isInUpperHalf = view.lineBlockAt(offset).top < view.contentHeight / 2;
  view.scrollDOM.scrollTop = isInUpperHalf ? view.contentHeight : 0;
  // Completes the layout, so that no scroll event reports the far end.
  view.coordsAtPos(offset);
}

/** Scrolls at once, over any distance. */
export function jumpToLinePosition(view: EditorView, { cursor, topPx }: LinePosition): void {
  view.dispatch({ effects: setReadingOffset.of(cursor.head) });
  // Lines have estimated heights until they are rendered, so each scroll can move the target again.
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const distancePx = (measureLineTopPx(view, cursor) ?? Infinity) - topPx;
    if (Math.abs(distancePx) <= 0.5) return;
    if (Math.abs(distancePx) <= window.innerHeight) scrollByPx(view, distancePx);
    else centerTextOffset(view, cursor.head);
  }
}
