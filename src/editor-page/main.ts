import { EditorView } from '@codemirror/view';
import { CommandDecoder } from '../editor-protocol/commandMessages';
import { CommandHandler } from './CommandHandler';
import { postEvent } from './events/postEvent';

// With the EditContext API, some Android keyboards crash or lose Select All. CodeMirror reads this switch
// but does not declare it.
Object.assign(EditorView, { EDIT_CONTEXT: false });

const commandDecoder = new CommandDecoder();
const commandHandler = new CommandHandler();

function handleMessage(event: MessageEvent<string>): void {
  const command = commandDecoder.decodeMessage(event.data);
  if (command) commandHandler.handleCommand(command);
}

// iOS dispatches a message on window and Android on document. The capture phase of window sees both.
window.addEventListener('message', handleMessage, { capture: true });

postEvent({ type: 'ready' });
