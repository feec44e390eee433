import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Workspace } from '../../document/Workspace';
import type { Services } from '../../platform/Services';
import type { EditorSettings } from '../../settings/schema';
import type { SettingsModel } from '../../settings/SettingsModel';
import type { Storage } from '../../storage/Storage';
import type { EditorBridge } from './EditorBridge';
import type { RootNavigation } from './routes';

/** The objects that live as long as the app. */
export interface Environment {
  services: Services;
  storage: Storage;
  settings: SettingsModel;
  workspace: Workspace;
  /** The bridge to the Editor's page, which the Editor's sheets share. */
  editorBridge: EditorBridge;
  navigation: RootNavigation;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment was called outside EnvironmentContext');
  return environment;
}

export function useSettings(): EditorSettings {
  return useStore(useEnvironment().settings.store);
}
