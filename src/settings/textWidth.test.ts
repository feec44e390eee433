import { DEFAULT_SETTINGS } from './schema';
import { getTextWidthPx } from './textWidth';
import { TYPEFACES } from './typefaces';

function getWidthPx(settings, pageWidthPx) {
  return getTextWidthPx({ ...DEFAULT_SETTINGS, ...settings }, TYPEFACES.ibmPlexMono, pageWidthPx);
}

test.each([
  [{ widthMode: 'full' }, 1168],
  [{ widthMode: 'classic', fontSizePt: 20 }, 960],
  [{ widthMode: 'percent', widthPercent: 50 }, 600],
  [{ widthMode: 'fixed', widthFixedPt: 500 }, 500],
])('%j gives %d px on a page of 1200 px', (settings, expectedWidthPx) => {
  expect(getWidthPx(settings, 1200)).toBe(expectedWidthPx);
});

test.each(['full', 'classic', 'percent', 'fixed'])('%s leaves 16 px on each side of a phone', (widthMode) => {
  expect(getWidthPx({ widthMode, widthPercent: 100 }, 390)).toBe(358);
});
