import type { EditorCommand } from './commands';

type TextCommand = Extract<EditorCommand, { text: string }>;

/** Announces a command whose text follows in parts. */
interface TextHeader {
  type: 'textHeader';
  command: TextCommand;
  textLength: number;
}

/**
 * In UTF-16 code units. The WebView delivers a message as a string literal in a script, and the time that V8
 * needs to parse a literal grows quadratically beyond a megabyte.
 */
export const TEXT_PART_LENGTH = 256 * 1024;

/** No JSON message starts with it. */
const TEXT_PART_PREFIX = '+';

/** The WebView converts each message to UTF-8, so a part never ends inside a surrogate pair. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + TEXT_PART_LENGTH;
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end++;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Returns the messages to post, in order: one JSON message, or a header and the parts of a long text. */
export function encodeCommand(command: EditorCommand): string[] {
  if (!('text' in command) || command.text.length <= TEXT_PART_LENGTH) return [JSON.stringify(command)];
  const { text } = command;
  const header: TextHeader = {
    type: 'textHeader',
    command: { ...command, text: '' },
    textLength: text.length,
  };
  return [JSON.stringify(header), ...splitText(text).map((part) => TEXT_PART_PREFIX + part)];
}

/** Reverses encodeCommand. A command that lacks one of its messages is dropped, never shortened. */
export class CommandDecoder {
  private pending: { header: TextHeader; text: string } | null = null;

  /** Returns the command that message completes, or null if there is none. */
  decodeMessage(message: string): EditorCommand | null {
    if (message.startsWith(TEXT_PART_PREFIX)) return this.appendText(message.slice(TEXT_PART_PREFIX.length));
    const value = JSON.parse(message) as EditorCommand | TextHeader;
    this.pending = value.type === 'textHeader' ? { header: value, text: '' } : null;
    return value.type === 'textHeader' ? null : value;
  }

  private appendText(part: string): EditorCommand | null {
    const { pending } = this;
    // The header went to the previous page if the WebView restarted. The app resends after the ready event.
    if (!pending) return null;
    pending.text += part;
    if (pending.text.length !== pending.header.textLength) return null;
    this.pending = null;
    return { ...pending.header.command, text: pending.text };
  }
}
