import type { Services } from '../Services';
import { openDatabase } from './database';
import { documentAccess } from './documentAccess';
import { keyboardShortcuts } from './keyboardShortcuts';
import { screenReader } from './screenReader';
import { sheetPresentation } from './sheetPresentation';
import { softKeyboard } from './softKeyboard';
import { WebViewEditorHost } from './WebViewEditorHost';

export const phoneServices: Services = {
  documentAccess,
  openDatabase,
  EditorHost: WebViewEditorHost,
  keyboardShortcuts,
  softKeyboard,
  screenReader,
  sheetPresentation,
};
