import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import type { Services } from '../src/platform/Services';
import { callDocumentsEndpoint } from './stand-ins/callDocumentsEndpoint';
import { database } from './stand-ins/database';
import { documentAccess, openFromFileManager } from './stand-ins/documentAccess';
import { applyFontScale } from './stand-ins/fontScale';
import { IframeEditorHost } from './stand-ins/IframeEditorHost';
import { KeyboardPanel } from './stand-ins/KeyboardPanel';
import { keyboardShortcuts, listenForShortcuts } from './stand-ins/keyboardShortcuts';
import { sheetPresentation } from './stand-ins/sheetPresentation';
import { listenForFocus, setKeyboardHeight, softKeyboard } from './stand-ins/softKeyboard';

const services: Services = {
  documentAccess,
  openDatabase: async () => database,
  EditorHost: IframeEditorHost,
  keyboardShortcuts,
  softKeyboard,
  // A browser does not disclose whether a screen reader is running.
  screenReader: { subscribe: () => () => {} },
  sheetPresentation,
};

/** On the phone, pressing a control never takes the focus from the text. */
function keepTextFocused(event: MouseEvent): void {
  if (event.target instanceof Element && event.target.closest('#root [tabindex]:not(input)')) {
    event.preventDefault();
  }
}

// For the browser's console and the end-to-end tests.
Object.assign(window, {
  preview: { database, callDocumentsEndpoint, openFromFileManager, setKeyboardHeight },
});

const parameters = new URLSearchParams(location.search);
setKeyboardHeight(Number(parameters.get('keyboard') ?? 0));
applyFontScale(Number(parameters.get('fontScale') ?? 1));
listenForShortcuts(window);
listenForFocus(window);
window.addEventListener('mousedown', keepTextFocused);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <App services={services} />
    <KeyboardPanel />
  </>,
);
