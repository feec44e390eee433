import type { EditorConfiguration } from '../../src/editor-protocol/configuration';

/** The Writing preset in the Paper theme on a phone, with a scroll window of 0 lines. */
export const DEFAULT_CONFIGURATION: EditorConfiguration = {
  fontFamily: 'Literata-Regular',
  fontSizePx: 19,
  lineHeight: 1.6,
  textWidthPx: 358,
  colors: {
    background: '#F7F1E5',
    text: '#2F271D',
    textDimmed: '#948771',
    accent: '#1F5C73',
    selection: '#CBDDD9',
    matchHighlight: '#F1DF9F',
    currentMatch: '#EDB341',
    currentMatchText: '#2F271D',
  },
  typewriter: { guidePositionPct: 50, scrollWindowLines: 0 },
  focusHighlight: 'off',
  editingMode: 'prose',
  insets: { topOverlayPx: 44, bottomOverlayPx: 34, sheetPx: 0 },
  isMotionReduced: false,
};
