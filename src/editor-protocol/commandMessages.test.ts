import { CommandDecoder, encodeCommand, TEXT_PART_LENGTH } from './commandMessages';
import type { EditorCommand } from './commands';

const LONG_TEXT = '+{"a"}\\\r\n'.repeat(TEXT_PART_LENGTH / 4);

function createLoadCommand(text: string): EditorCommand {
  const position = { cursorOffset: 1, scrollOffset: 0 };
  return { type: 'loadDocument', loadId: 7, text, isReadOnly: false, position };
}

function decodeMessages(messages: string[]) {
  const decoder = new CommandDecoder();
  return messages.flatMap((message) => decoder.decodeMessage(message) ?? []);
}

test('encodes a command with a short text as one JSON message', () => {
  const command = createLoadCommand('tide');

  expect(encodeCommand(command).map((message) => JSON.parse(message))).toEqual([command]);
});

test('bounds the length of the messages of a long text', () => {
  const lengths = encodeCommand(createLoadCommand(LONG_TEXT)).map((message) => message.length);

  expect(Math.max(...lengths)).toBe(TEXT_PART_LENGTH + 1);
});

test('decodes commands in the order of their encoding', () => {
  const commands: EditorCommand[] = [{ type: 'undo' }, createLoadCommand(LONG_TEXT), { type: 'redo' }];

  expect(decodeMessages(commands.flatMap(encodeCommand))).toEqual(commands);
});

test('keeps a surrogate pair at the end of a part through a conversion to UTF-8', () => {
  const command = createLoadCommand(`${'x'.repeat(TEXT_PART_LENGTH - 1)}🌊x`);

  const messages = encodeCommand(command).map((message) => Buffer.from(message).toString());

  expect(decodeMessages(messages)).toEqual([command]);
});

test.each([
  ['header', 0],
  ['second part', 2],
])('drops a command without its %s and decodes the next one', (_name, missingIndex) => {
  const command = createLoadCommand(LONG_TEXT);
  const incompleteMessages = encodeCommand(command).filter((_message, index) => index !== missingIndex);

  expect(decodeMessages([...incompleteMessages, ...encodeCommand(command)])).toEqual([command]);
});
