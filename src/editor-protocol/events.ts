import type { EditorPosition } from './commands';

/** The result of CodeMirror's ChangeSet.toJSON: a retained length, or [deleted length, ...inserted lines]. */
export type ChangeSetJson = (number | [number, ...string[]])[];

export interface EditEvent {
  type: 'edit';
  loadId: number;
  sequenceNumber: number;
  changes: ChangeSetJson;
  isReplaceAll: boolean;
}

export type DocumentEvent =
  | { type: 'documentLoaded'; loadId: number }
  | { type: 'reloadRefused'; loadId: number }
  | EditEvent
  /** text has LF line endings and includes every edit up to sequenceNumber. */
  | { type: 'fullText'; loadId: number; sequenceNumber: number; text: string }
  /** Posted shortly after the caret or the scroll offset stops changing. */
  | { type: 'position'; loadId: number; position: EditorPosition };

export interface EditorStatus {
  canUndo: boolean;
  canRedo: boolean;
  /** The caret's line, starting at 1. */
  lineNumber: number;
  lineCount: number;
}

export interface Statistics {
  wordCount: number;
  /** User-perceived characters, without line breaks. */
  characterCount: number;
  /** wordCount minus its value when the document was loaded. Negative after deletions. */
  addedWordCount: number;
  /** null if the selection is empty. */
  selectionWordCount: number | null;
}

export interface FindResult {
  matchCount: number;
  /** Starts at 0. -1 if matchCount is 0. */
  currentIndex: number;
  /** True if the document has more matches than matchCount. */
  isCapped: boolean;
}

export interface Heading {
  title: string;
  /** 1 to 6. */
  level: number;
  lineNumber: number;
}

export interface GuideMarker {
  /** The bottom of the guide's line, from the top of the page. */
  offsetPx: number;
  /** False while the marker would cross text: from a manual scroll until the next recentering. */
  isVisible: boolean;
}

/** A message from the page to the app. Events that report a state are posted only when it changes. */
export type EditorEvent =
  | { type: 'ready' }
  | DocumentEvent
  | { type: 'status'; status: EditorStatus }
  | { type: 'statistics'; statistics: Statistics }
  | { type: 'guideMarker'; marker: GuideMarker }
  | { type: 'tap' }
  /** A mouse or trackpad moved. Throttled. */
  | { type: 'pointerMove' }
  /** A paste or replacement was dropped because the text would exceed MAX_DOCUMENT_BYTE_COUNT characters. */
  | { type: 'insertionRefused' }
  /** selectedText is empty unless the selection is short and within one line. */
  | { type: 'findOpened'; selectedText: string }
  /** result is null if the query is empty. */
  | { type: 'findResult'; result: FindResult | null }
  | { type: 'allMatchesReplaced'; replacementCount: number }
  | { type: 'headings'; headings: Heading[] };
