import { cursorCharLeft, cursorCharRight, redo, undo } from '@codemirror/commands';
import { EditorView } from '@codemirror/view';
import { clamp } from 'es-toolkit';
import type { DocumentCommand, EditorCommand } from '../editor-protocol/commands';
import type { EditorConfiguration } from '../editor-protocol/configuration';
import { addFont } from './appearance/addFont';
import { setConfiguration } from './configuration';
import { createEditorState, type DocumentOptions } from './createEditorState';
import { insertTab } from './editing/indentation';
import { getSequenceNumber, postFullText } from './events/editEvents';
import { getPosition } from './events/positionEvents';
import { postEvent } from './events/postEvent';
import { handleFindCommand } from './find';
import { postHeadings } from './headings';
import { centerTextOffset } from './scrolling/linePosition';

type ReloadCommand = Extract<DocumentCommand, { type: 'reloadDocument' }>;
type ViewCommand = Exclude<EditorCommand, { type: 'configure' | 'loadDocument' | 'reloadDocument' }>;

function jumpToOffset(view: EditorView, offset: number): void {
  view.dispatch({ selection: { anchor: offset }, userEvent: 'select.jump', scrollIntoView: true });
}

function runViewCommand(view: EditorView, command: ViewCommand): void {
  const { doc } = view.state;
  switch (command.type) {
    case 'requestFullText':
      postFullText(view.state);
      break;
    case 'focusEditor':
      view.focus();
      break;
    case 'blurEditor':
      view.contentDOM.blur();
      break;
    case 'undo':
      undo(view);
      break;
    case 'redo':
      redo(view);
      break;
    case 'moveCaret':
      (command.direction === 'left' ? cursorCharLeft : cursorCharRight)(view);
      break;
    case 'insertTab':
      insertTab(view);
      break;
    case 'goToLine':
      jumpToOffset(view, doc.line(clamp(command.lineNumber, 1, doc.lines)).from);
      break;
    case 'goToEnd':
      jumpToOffset(view, doc.length);
      break;
    case 'requestHeadings':
      postHeadings(view);
      break;
    default:
      handleFindCommand(view, command);
  }
}

/** Owns the editor view, which exists from the first loadDocument command on. */
export class CommandHandler {
  private configuration: EditorConfiguration | null = null;
  private view: EditorView | null = null;

  handleCommand(command: EditorCommand): void {
    if (command.type === 'configure') {
      this.applyConfiguration(command.configuration);
    } else if (command.type === 'loadDocument') {
      this.loadDocument(command);
    } else if (command.type === 'reloadDocument') {
      this.reloadDocument(command);
    } else if (this.view) {
      runViewCommand(this.view, command);
    }
  }

  private applyConfiguration(configuration: EditorConfiguration): void {
    this.configuration = configuration;
    addFont(configuration.fontFamily);
    document.body.style.backgroundColor = configuration.colors.background;
    this.view?.dispatch({ effects: setConfiguration.of(configuration) });
  }

  private loadDocument(options: DocumentOptions): void {
    if (!this.configuration) throw new Error(`loadId ${options.loadId} arrived before a configure command.`);
    const state = createEditorState(options, this.configuration);
    if (this.view) this.view.setState(state);
    else this.view = new EditorView({ state, parent: document.body });
    postEvent({ type: 'documentLoaded', loadId: options.loadId });
    // Keeps the first layout from being spent on other text. ScrollController then sets the exact position.
    centerTextOffset(this.view, clamp(options.position.scrollOffset, 0, state.doc.length));
  }

  private reloadDocument(command: ReloadCommand): void {
    if (!this.view) {
      this.loadDocument({ ...command, position: { cursorOffset: 0, scrollOffset: 0 } });
    } else if (getSequenceNumber(this.view.state) > command.lastSequenceNumber) {
      postEvent({ type: 'reloadRefused', loadId: command.loadId });
    } else {
      this.loadDocument({ ...command, position: getPosition(this.view) });
    }
  }
}
