import type { EditorSettings } from './schema';
import type { Typeface } from './typefaces';

const CLASSIC_COLUMN_COUNT = 80;
const SIDE_MARGIN_PX = 16;

function getRequestedWidthPx(settings: EditorSettings, typeface: Typeface, pageWidthPx: number): number {
  switch (settings.widthMode) {
    case 'full':
      return pageWidthPx;
    case 'classic':
      return Math.ceil(CLASSIC_COLUMN_COUNT * settings.fontSizePt * typeface.avgCharWidthEm);
    case 'percent':
      return Math.round((pageWidthPx * settings.widthPercent) / 100);
    case 'fixed':
      return settings.widthFixedPt;
  }
}

/** Returns the width of the text column. pageWidthPx is the width of the safe area. */
export function getTextWidthPx(settings: EditorSettings, typeface: Typeface, pageWidthPx: number): number {
  return Math.min(getRequestedWidthPx(settings, typeface, pageWidthPx), pageWidthPx - 2 * SIDE_MARGIN_PX);
}
