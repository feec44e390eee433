import type { DocumentCommand, DocumentText, EditorPosition } from '../editor-protocol/commands';
import type { ChangeSetJson, EditEvent, EditorEvent } from '../editor-protocol/events';
import type { Draft } from './draft';
import { diffTexts, measureChanges } from './text/changeSets';
import { type FileText, joinChunks } from './text/fileText';
import { LINE_BREAKS, normalizeLineEndings } from './text/lineEndings';

interface PendingReload {
  loadId: number;
  /** The last edit received when the reload was sent. */
  lastSequenceNumber: number;
  commit: () => void;
  resolve: (isAccepted: boolean) => void;
}

/** Shared by all sessions, so that none of them accepts the events of another. */
let lastLoadId = 0;

function createDocumentText(fileText: FileText, isReadOnly: boolean): DocumentText {
  return { text: joinChunks(fileText.chunks), isReadOnly, lineBreak: LINE_BREAKS[fileText.lineEnding] };
}

/** The app's side of the document protocol: it keeps one editor page and one open document in step. */
export class EditorConnection {
  private sendCommand: ((command: DocumentCommand) => void) | null = null;
  private loadId: number | null = null;
  private lastSequenceNumber = 0;
  private pendingReload: PendingReload | null = null;
  private isClosed = false;

  /** applyEdit receives changes that fit the draft's text, and has to apply them to it. */
  constructor(
    private readonly draft: Draft,
    public position: EditorPosition,
    private readonly applyEdit: (changes: ChangeSetJson, isReplaceAll: boolean) => void,
  ) {}

  connectPage(sendCommand: (command: DocumentCommand) => void): void {
    // The previous page will never answer.
    this.finishReload(this.pendingReload?.lastSequenceNumber === this.lastSequenceNumber);
    this.sendCommand = sendCommand;
    this.loadText();
  }

  /** Events that the page has already posted are still accepted. */
  disconnectPage(): void {
    this.sendCommand = null;
  }

  /** Replaces the page's state unconditionally, so the page must have no edit in flight. */
  loadText(): void {
    if (!this.sendCommand || this.isClosed) return;
    const { fileText } = this.draft.revision;
    const isReadOnly = this.draft.readOnlyReason !== null;
    const loadId = ++lastLoadId;
    this.loadId = loadId;
    this.lastSequenceNumber = 0;
    const position = {
      cursorOffset: Math.min(this.position.cursorOffset, fileText.normalizedLength),
      scrollOffset: Math.min(this.position.scrollOffset, fileText.normalizedLength),
    };
    this.sendCommand({ type: 'loadDocument', loadId, position, ...createDocumentText(fileText, isReadOnly) });
  }

  /**
   * Offers the page another text. If the page accepts it, commit runs before any edit of that text is
   * applied. Resolves to false if the page has an edit in flight, another reload is pending, or the
   * connection is closed.
   */
  reloadText(fileText: FileText, isReadOnly: boolean, commit: () => void): Promise<boolean> {
    if (this.pendingReload || this.isClosed) return Promise.resolve(false);
    return new Promise((resolve) => {
      const { lastSequenceNumber } = this;
      const loadId = ++lastLoadId;
      this.pendingReload = { loadId, lastSequenceNumber, commit, resolve };
      if (this.sendCommand) {
        const documentText = createDocumentText(fileText, isReadOnly);
        this.sendCommand({ type: 'reloadDocument', loadId, lastSequenceNumber, ...documentText });
      } else {
        this.finishReload(true);
      }
    });
  }

  /** Stops loading text into the page. Its late events are still handled, an acceptance of a reload too. */
  closeConnection(): void {
    this.isClosed = true;
    this.pendingReload?.resolve(false);
  }

  handleEvent(event: EditorEvent): void {
    switch (event.type) {
      case 'documentLoaded':
        if (event.loadId === this.pendingReload?.loadId) this.finishReload(true);
        break;
      case 'reloadRefused':
        this.handleRefusal(event.loadId);
        break;
      case 'edit':
        // An edit of the offered text implies its acceptance, even if documentLoaded was lost.
        if (event.loadId === this.pendingReload?.loadId) this.finishReload(true);
        if (event.loadId === this.loadId) this.handleEdit(event);
        break;
      case 'fullText':
        if (event.loadId === this.loadId) this.handleFullText(event.text, event.sequenceNumber);
        break;
      case 'position':
        if (event.loadId === this.loadId) this.position = event.position;
        break;
      default:
        break;
    }
  }

  private handleEdit({ sequenceNumber, changes, isReplaceAll }: EditEvent): void {
    if (this.draft.readOnlyReason !== null || sequenceNumber <= this.lastSequenceNumber) return;
    const { textLength, to } = measureChanges(changes);
    const isNext = sequenceNumber === this.lastSequenceNumber + 1;
    if (!isNext || textLength !== this.draft.revision.fileText.normalizedLength) {
      this.sendCommand?.({ type: 'requestFullText' });
      return;
    }
    this.lastSequenceNumber = sequenceNumber;
    this.applyEdit(changes, isReplaceAll);
    if (isReplaceAll) return;
    // The page reports its position only when typing pauses. Until then the caret is after the last change.
    const cursorOffset = to + this.draft.revision.fileText.normalizedLength - textLength;
    this.position = { ...this.position, cursorOffset };
  }

  private handleFullText(text: string, sequenceNumber: number): void {
    if (this.draft.readOnlyReason !== null || sequenceNumber <= this.lastSequenceNumber) return;
    this.lastSequenceNumber = sequenceNumber;
    const knownText = normalizeLineEndings(joinChunks(this.draft.revision.fileText.chunks));
    if (text !== knownText) this.applyEdit(diffTexts(knownText, text), false);
  }

  private handleRefusal(loadId: number): void {
    if (loadId !== this.pendingReload?.loadId) return;
    const isEditMissing = this.pendingReload.lastSequenceNumber === this.lastSequenceNumber;
    this.finishReload(false);
    if (isEditMissing) this.sendCommand?.({ type: 'requestFullText' });
  }

  private finishReload(isAccepted: boolean): void {
    const reload = this.pendingReload;
    if (!reload) return;
    this.pendingReload = null;
    if (isAccepted) {
      this.loadId = reload.loadId;
      this.lastSequenceNumber = 0;
      reload.commit();
    }
    reload.resolve(isAccepted);
  }
}
