import { EditorView } from '@codemirror/view';
import { CommandHandler } from './CommandHandler';
import { postEvent } from './events/postEvent';

// With the EditContext API, some Android keyboards crash or lose Select All. CodeMirror reads this switch
// but does not declare it.
Object.assign(EditorView, { EDIT_CONTEXT: false });

const commandHandler = new CommandHandler();

// iOS dispatches a message on window and Android on document. The capture phase of window sees both.
window.addEventListener('message', (event) => commandHandler.handleCommand(JSON.parse(event.data)), {
  capture: true,
});

postEvent({ type: 'ready' });
