import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../storage/Storage';
import { DEFAULT_SETTINGS, type EditorSettings, parseSettings } from './schema';

/** Holds the current settings, and validates and stores every change. */
export class SettingsModel {
  readonly store: StoreApi<EditorSettings>;

  private constructor(
    private readonly repository: Storage['settings'],
    settings: EditorSettings,
  ) {
    this.store = createStore(() => settings);
  }

  static async loadSettings(repository: Storage['settings']): Promise<SettingsModel> {
    return new SettingsModel(repository, parseSettings(await repository.read()));
  }

  updateSettings(changes: Partial<EditorSettings>): void {
    const settings = parseSettings({ ...this.store.getState(), ...changes });
    this.store.setState(settings);
    void this.repository.write(settings);
  }

  resetSettings(): void {
    this.updateSettings({ ...DEFAULT_SETTINGS, theme: this.store.getState().theme });
  }
}
