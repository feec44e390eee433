import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditorConfiguration } from '../../editor-protocol/configuration';
import { configurationField, getConfiguration, getLineHeightPx } from '../configuration';

/** Absorbs rounding in glyph advances, so that a column of exactly 80 characters holds all 80. */
const COLUMN_TOLERANCE_PX = 1;

const MONOSPACE_FAMILIES = ['CourierPrime-Regular', 'IBMPlexMono-Regular'];

/** Restores the monospace fonts' advance of 0.6 em where hinting rounds it to whole pixels. */
const MONOSPACE_LETTER_SPACING = 'calc(0.6em - 1ch)';

// The settings are custom properties because CodeMirror never unmounts a theme: one theme per value would
// add a style sheet in every frame of a slider drag.
function createCustomProperties(configuration: EditorConfiguration): string {
  const { colors, fontFamily, fontSizePx, textWidthPx } = configuration;
  const isMonospace = MONOSPACE_FAMILIES.includes(fontFamily);
  const properties = {
    ...colors,
    fontFamily: `"${fontFamily}"`,
    fontSize: `${fontSizePx}px`,
    lineHeight: `${getLineHeightPx(configuration)}px`,
    columnWidth: `${textWidthPx + COLUMN_TOLERANCE_PX}px`,
    ligatures: isMonospace ? 'none' : 'normal',
    letterSpacing: isMonospace ? MONOSPACE_LETTER_SPACING : 'normal',
  };
  return Object.entries(properties)
    .map(([name, value]) => `--${name}: ${value}`)
    .join('; ');
}

/** The shadow enlarges the highlight without moving the text. */
function createMatchStyle(color: string): Record<string, string> {
  return { backgroundColor: color, boxShadow: `0 0 0 1.5px ${color}`, borderRadius: '3px' };
}

const styles = EditorView.theme({
  '&': { height: '100%', color: 'var(--text)', WebkitTapHighlightColor: 'transparent' },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    overflowX: 'hidden',
    overflowY: 'auto',
    outline: 'none',
    scrollbarWidth: 'thin',
    scrollbarColor: 'var(--textDimmed) transparent',
    fontFamily: 'var(--fontFamily), system-ui, sans-serif',
    fontSize: 'var(--fontSize)',
    // With a fixed length, glyphs from taller fallback fonts do not enlarge their line.
    lineHeight: 'var(--lineHeight)',
    fontVariantLigatures: 'var(--ligatures)',
    letterSpacing: 'var(--letterSpacing)',
    // Makes Chromium position glyphs at fractions of a pixel.
    textRendering: 'geometricPrecision',
  },
  '.cm-content': {
    minWidth: '0',
    // The margins are padding of the editable element, so a tap in them places the caret.
    paddingLeft: 'calc((100% - var(--columnWidth)) / 2)',
    paddingRight: 'calc((100% - var(--columnWidth)) / 2)',
    caretColor: 'var(--accent)',
    // With pre-wrap, the space after a line's last word does not count toward the column's width.
    whiteSpace: 'pre-wrap',
    // Lays out long paragraphs faster in WebKit than CodeMirror's values.
    wordBreak: 'normal',
    overflowWrap: 'break-word',
  },
  '.cm-line': { padding: '0' },
  '.cm-content ::selection': { backgroundColor: 'var(--selection)', color: 'var(--text)' },
  '.cm-placeholder': { color: 'var(--textDimmed)' },
  '.cm-match': createMatchStyle('var(--matchHighlight)'),
  '.cm-current-match': { ...createMatchStyle('var(--currentMatch)'), color: 'var(--currentMatchText)' },
});

export const theme: Extension = [
  EditorView.lineWrapping,
  styles,
  EditorView.editorAttributes.compute([configurationField], (state) => ({
    style: createCustomProperties(getConfiguration(state)),
  })),
];
