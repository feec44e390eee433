import type { EditorConfiguration } from './configuration';

export type Direction = 'forward' | 'backward';

/** Both offsets count UTF-16 code units in the page's text, where every line ending is one LF. */
export interface EditorPosition {
  cursorOffset: number;
  /** The first visible character. Unlike a pixel offset, it remains valid when the layout changes. */
  scrollOffset: number;
}

export interface DocumentText {
  /** Without its byte order mark, and with the file's own line endings. */
  text: string;
  isReadOnly: boolean;
  /** What the app writes for an inserted line break. Without it, Replace All rewrites no line break. */
  lineBreak?: string;
}

export type DocumentCommand =
  /** Replaces the page's state. The sequence numbers of loadId start at 1. Answered by documentLoaded. */
  | ({ type: 'loadDocument'; loadId: number; position: EditorPosition } & DocumentText)
  /**
   * Like loadDocument, but keeps the position. Answered by reloadRefused, with nothing changed, if the
   * page has posted an edit after lastSequenceNumber.
   */
  | ({ type: 'reloadDocument'; loadId: number; lastSequenceNumber: number } & DocumentText)
  /** Answered by fullText. */
  | { type: 'requestFullText' };

export type EditingCommand =
  | { type: 'focusEditor' }
  | { type: 'blurEditor' }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'moveCaret'; direction: 'left' | 'right' }
  | { type: 'insertTab' };

export type FindCommand =
  /** Answered by findOpened. */
  | { type: 'openFind' }
  /** Answered by findResult. The page applies the 200 ms delay. */
  | { type: 'setFindQuery'; query: string; caseSensitive: boolean }
  | { type: 'stepMatch'; direction: Direction }
  | { type: 'replaceMatch'; replacement: string }
  /** Answered by allMatchesReplaced. */
  | { type: 'replaceAllMatches'; replacement: string }
  /** Clears the highlights and leaves the current match selected. */
  | { type: 'closeFind' };

export type NavigationCommand =
  /** Answered by headings. */
  | { type: 'requestHeadings' }
  /** lineNumber starts at 1 and is clamped to the document. */
  | { type: 'goToLine'; lineNumber: number }
  | { type: 'goToEnd' };

/** A message from the app to the page. The app sends configure first, after each ready event. */
export type EditorCommand =
  | { type: 'configure'; configuration: EditorConfiguration }
  | DocumentCommand
  | EditingCommand
  | FindCommand
  | NavigationCommand;
