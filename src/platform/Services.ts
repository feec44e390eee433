import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { Database } from './Database';
import type { DocumentAccess } from './DocumentAccess';
import type { KeyboardShortcuts } from './KeyboardShortcuts';
import type { SoftKeyboard } from './SoftKeyboard';

export interface EditorHostHandle {
  /** The message is dropped unless the page has posted its ready event. */
  postMessage(message: string): void;
  requestFocus(): void;
}

/** Props of the component that runs the editor page, and restarts it if its process ends. */
export interface EditorHostProps {
  ref: Ref<EditorHostHandle>;
  onMessage(message: string): void;
}

/** The heights at which a sheet rests, ascending, as fractions of the window below the status bar. */
export type SheetDetents = [initial: number, expanded: number];

export interface SheetFrameProps {
  detents: SheetDetents;
  children: ReactNode;
}

export interface SheetPresentation {
  getScreenOptions(detents: SheetDetents, backgroundColor: string): NativeStackNavigationOptions;
  /** Wraps the content of a sheet's route. */
  Frame: ComponentType<SheetFrameProps>;
}

export interface ScreenReader {
  /** Reports the current state and each change. Returns the unsubscriber. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}

/** Everything that the app needs from the platform. The entry point supplies it. */
export interface Services {
  documentAccess: DocumentAccess;
  openDatabase(): Promise<Database>;
  EditorHost: ComponentType<EditorHostProps>;
  keyboardShortcuts: KeyboardShortcuts;
  softKeyboard: SoftKeyboard;
  screenReader: ScreenReader;
  sheetPresentation: SheetPresentation;
}
