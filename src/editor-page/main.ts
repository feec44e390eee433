import { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import type { EditorCommand } from '../editor-protocol/commands';
import { postEvent } from './postEvent';

const view = new EditorView({ parent: document.body });

function handleCommand(command: EditorCommand): void {
  if (command.type === 'configure') {
    const { colors, fontFamily, fontSizePx } = command.configuration;
    document.body.style.cssText = `background:${colors.background};color:${colors.text};font:${fontSizePx}px "${fontFamily}"`;
  } else if (command.type === 'focusEditor') {
    view.focus();
  } else if (command.type === 'loadDocument') {
    const { loadId } = command;
    let sequenceNumber = 0;
    const editListener = EditorView.updateListener.of((update) => {
      if (!update.docChanged) return;
      sequenceNumber += 1;
      postEvent({
        type: 'edit',
        loadId,
        sequenceNumber,
        changes: update.changes.toJSON(),
        isReplaceAll: false,
      });
    });
    const extensions = [
      editListener,
      EditorView.lineWrapping,
      EditorView.contentAttributes.of({ 'aria-label': 'Document text' }),
    ];
    view.setState(EditorState.create({ doc: command.text, extensions }));
    postEvent({ type: 'documentLoaded', loadId });
  }
}

window.addEventListener('message', (event) => handleCommand(JSON.parse(event.data)), { capture: true });
postEvent({ type: 'ready' });
