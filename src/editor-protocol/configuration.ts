export type FocusHighlight = 'off' | 'sentence' | 'paragraph';

export type EditingMode = 'prose' | 'code';

export interface EditorColors {
  background: string;
  text: string;
  textDimmed: string;
  accent: string;
  selection: string;
  matchHighlight: string;
  currentMatch: string;
  currentMatchText: string;
}

export interface TypewriterConfiguration {
  guidePositionPct: number;
  scrollWindowLines: number;
}

/** Areas of the page that native views are drawn over. The keyboard and its bars resize the page instead. */
export interface EditorInsets {
  /** The top bar and any banner. Does not reduce the visible height, but the guide stays below it. */
  topOverlayPx: number;
  /** The home indicator. Does not reduce the visible height. */
  bottomOverlayPx: number;
  /** An open sheet. Reduces the visible height. */
  sheetPx: number;
}

/** Everything that determines how the page looks and scrolls. One CSS pixel is one point. */
export interface EditorConfiguration {
  /** The name of a file in assets/fonts, without its extension. */
  fontFamily: string;
  fontSizePx: number;
  /** A multiple of fontSizePx. */
  lineHeight: number;
  /** The width of the text column, which is centered in the page. */
  textWidthPx: number;
  colors: EditorColors;
  /** null turns typewriter mode off. */
  typewriter: TypewriterConfiguration | null;
  focusHighlight: FocusHighlight;
  editingMode: EditingMode;
  insets: EditorInsets;
  isMotionReduced: boolean;
}
