import { type ChangeSpec, EditorState } from '@codemirror/state';
import type { EditorCommand, EditorPosition } from '../../src/editor-protocol/commands';
import type { EditorEvent } from '../../src/editor-protocol/events';

/**
 * The document part of the editor page, without a view. Messages in both directions are delivered
 * synchronously, except between pauseMessages and resumeMessages.
 */
export class FakeEditorPage {
  position: EditorPosition = { cursorOffset: 0, scrollOffset: 0 };
  isReadOnly = false;
  private state = EditorState.create();
  private loadId: number | null = null;
  private sequenceNumber = 0;
  private isPaused = false;
  private shouldDropNextEvent = false;
  private readonly queuedDeliveries: (() => void)[] = [];
  private readonly onEvent: (event: EditorEvent) => void;

  constructor(onEvent: (event: EditorEvent) => void) {
    this.onEvent = onEvent;
  }

  /** With LF line endings. */
  get text(): string {
    return this.state.doc.toString();
  }

  get isEditable(): boolean {
    return this.loadId !== null && !this.isReadOnly;
  }

  /** Ignores every command that is not a DocumentCommand. */
  readonly receiveCommand = (command: EditorCommand): void => {
    this.deliverMessage(() => this.executeCommand(command));
  };

  /** Does nothing unless isEditable. */
  applyEdit(changes: ChangeSpec, options: { isReplaceAll?: boolean } = {}): void {
    if (this.loadId === null || this.isReadOnly) return;
    const transaction = this.state.update({ changes });
    if (!transaction.docChanged) return;
    this.state = transaction.state;
    this.postEvent({
      type: 'edit',
      loadId: this.loadId,
      sequenceNumber: ++this.sequenceNumber,
      changes: transaction.changes.toJSON(),
      isReplaceAll: options.isReplaceAll ?? false,
    });
  }

  appendText(text: string): void {
    this.applyEdit({ from: this.state.doc.length, insert: text });
  }

  /** Select All, then text. */
  replaceText(text: string): void {
    this.applyEdit({ from: 0, to: this.state.doc.length, insert: text });
  }

  setPosition(position: EditorPosition): void {
    this.position = position;
    if (this.loadId !== null) this.postEvent({ type: 'position', loadId: this.loadId, position });
  }

  dropNextEvent(): void {
    this.shouldDropNextEvent = true;
  }

  pauseMessages(): void {
    this.isPaused = true;
  }

  resumeMessages(): void {
    while (this.queuedDeliveries.length > 0) this.queuedDeliveries.shift()?.();
    this.isPaused = false;
  }

  private deliverMessage(deliver: () => void): void {
    if (this.isPaused) this.queuedDeliveries.push(deliver);
    else deliver();
  }

  private postEvent(event: EditorEvent): void {
    if (this.shouldDropNextEvent) this.shouldDropNextEvent = false;
    else this.deliverMessage(() => this.onEvent(event));
  }

  private executeCommand(command: EditorCommand): void {
    switch (command.type) {
      case 'loadDocument':
        this.position = command.position;
        this.loadText(command);
        break;
      case 'reloadDocument':
        if (this.sequenceNumber > command.lastSequenceNumber) {
          this.postEvent({ type: 'reloadRefused', loadId: command.loadId });
        } else {
          this.loadText(command);
        }
        break;
      case 'requestFullText':
        if (this.loadId === null) break;
        this.postEvent({
          type: 'fullText',
          loadId: this.loadId,
          sequenceNumber: this.sequenceNumber,
          text: this.text,
        });
        break;
    }
  }

  private loadText(command: { loadId: number; text: string; isReadOnly: boolean }): void {
    this.state = EditorState.create({ doc: command.text });
    this.loadId = command.loadId;
    this.sequenceNumber = 0;
    this.isReadOnly = command.isReadOnly;
    this.postEvent({ type: 'documentLoaded', loadId: command.loadId });
  }
}
