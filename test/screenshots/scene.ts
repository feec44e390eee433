import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { EditorSettings } from '../../src/settings/schema';
import type { PreviewApp } from '../preview/PreviewApp';
import type { TestFiles } from '../preview/TestFiles';

interface SceneContext {
  app: PreviewApp;
  files: TestFiles;
  /** Restarts the app with settings and the device's theme. */
  launchApp(settings?: Partial<EditorSettings>): Promise<void>;
  showKeyboard(): Promise<void>;
}

/** Each function brings the app from the empty Library to the state that its key names. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;

export const STORY_NAME = 'The Lighthouse Log.txt';
export const LONG_NAME = 'Minutes of the extraordinary general meeting, second revised draft (final).txt';

export function readSample(fileName: string) {
  return readFileSync(path.join(__dirname, '../../dev/samples', fileName), 'utf8');
}

export function openStory(app: PreviewApp, fileName = STORY_NAME) {
  return app.openText(readSample(STORY_NAME), fileName);
}
