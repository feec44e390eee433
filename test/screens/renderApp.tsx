import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import type { ShortcutAction } from '../../src/platform/KeyboardShortcuts';
import { sheetPresentation } from '../../src/platform/phone/sheetPresentation';
import type { Services } from '../../src/platform/Services';
import { FakeDocumentAccess } from '../fakes/FakeDocumentAccess';
import { openMemoryDatabase } from '../fakes/openMemoryDatabase';
import { createFakeEditorHost } from './createFakeEditorHost';

const FILE_NAME = 'draft.txt';
const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'screens-'));

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

/** A service with one subscriber, and the function that notifies it. */
function createEventSource<Value>() {
  let currentListener: ((value: Value) => void) | null = null;
  return {
    subscribe(listener: (value: Value) => void) {
      currentListener = listener;
      return () => (currentListener = null);
    },
    emitValue: (value: Value) => act(async () => currentListener?.(value)),
  };
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Renders the whole app on fakes, with one file, draft.txt, that holds text. */
export async function renderApp({
  text = '',
  ...serviceOverrides
}: { text?: string } & Partial<Services> = {}) {
  const filePath = path.join(fs.mkdtempSync(path.join(temporaryDirectory, 'documents-')), FILE_NAME);
  fs.writeFileSync(filePath, text);
  const documentAccess = new FakeDocumentAccess(path.dirname(filePath));
  const database = await openMemoryDatabase();
  const editor = createFakeEditorHost();
  const shortcuts = createEventSource<ShortcutAction>();
  const keyboard = createEventSource<number>();
  const screenReader = createEventSource<boolean>();

  render(
    <App
      services={{
        documentAccess,
        openDatabase: async () => database,
        EditorHost: editor.EditorHost,
        keyboardShortcuts: shortcuts,
        softKeyboard: { subscribe: keyboard.subscribe, show: () => {} },
        screenReader,
        sheetPresentation,
        ...serviceOverrides,
      }}
    />,
  );
  await screen.findByText('Library');

  async function pickFile() {
    documentAccess.setPickerResult(FILE_NAME);
    await pressButton('Open…');
  }

  return {
    documentAccess,
    database,
    editor,
    filePath,
    pickFile,
    async openFile() {
      await pickFile();
      await waitFor(() => expect(editor.page.isEditable).toBe(true));
    },
    typeText: (insertedText: string) => act(async () => editor.page.appendText(insertedText)),
    readFile: () => fs.readFileSync(filePath, 'utf8'),
    pressShortcut: shortcuts.emitValue,
    setKeyboardOverlap: keyboard.emitValue,
    setScreenReaderEnabled: screenReader.emitValue,
  };
}
