import { chooseCaretTopPx, computeGeometry } from './geometry';

function createGeometry({ pageHeightPx = 800, guidePositionPct = 50, topOverlayPx = 44 } = {}) {
  const configuration = {
    fontSizePx: 20,
    lineHeight: 1.5,
    typewriter: { guidePositionPct, scrollWindowLines: 5 },
    insets: { topOverlayPx, bottomOverlayPx: 0, sheetPx: 0 },
  };
  return computeGeometry(configuration, pageHeightPx);
}

test('keeps the guide below a banner', () => {
  expect(createGeometry({ guidePositionPct: 30, topOverlayPx: 300 }).guide.topPx).toBe(300);
});

test("keeps the guide's line on a very short page", () => {
  expect(createGeometry({ pageHeightPx: 60 }).guide.topPx).toBe(30);
});

test('leaves a line inside the scroll window where it is', () => {
  expect(chooseCaretTopPx(460, createGeometry(), 'follow')).toBe(460);
});

test('recenters a line inside the scroll window if it is off the line grid', () => {
  expect(chooseCaretTopPx(445, createGeometry(), 'follow')).toBe(400);
});

test('recenters a line inside the scroll window if it is covered', () => {
  expect(chooseCaretTopPx(190, createGeometry({ pageHeightPx: 200 }), 'follow')).toBe(100);
});
