import { createNavigationContainerRef } from '@react-navigation/native';
import { Workspace } from '../document/Workspace';
import type { Services } from '../platform/Services';
import { EditorBridge } from '../screens/shared/EditorBridge';
import type { Environment } from '../screens/shared/environment';
import type { RouteParameters } from '../screens/shared/routes';
import { SettingsModel } from '../settings/SettingsModel';
import { openStorage } from '../storage/Storage';

export async function createEnvironment(services: Services): Promise<Environment> {
  const storage = await openStorage(services.openDatabase);
  const workspace = new Workspace({ documentAccess: services.documentAccess, storage });
  const [settings] = await Promise.all([
    SettingsModel.loadSettings(storage.settings),
    workspace.refreshLibrary(),
  ]);
  return {
    services,
    storage,
    settings,
    workspace,
    editorBridge: new EditorBridge(),
    navigation: createNavigationContainerRef<RouteParameters>(),
  };
}
