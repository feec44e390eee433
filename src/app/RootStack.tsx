import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicenseScreen } from '../screens/about/LicenseScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { ShortcutsScreen } from '../screens/about/ShortcutsScreen';
import { AppearanceScreen } from '../screens/appearance/AppearanceScreen';
import { DocumentInfoScreen } from '../screens/document-info/DocumentInfoScreen';
import { VersionPreviewScreen } from '../screens/document-info/VersionPreviewScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { LibraryMenuScreen } from '../screens/library/LibraryMenuScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { DialogScreen } from '../screens/shared/DialogScreen';
import { useEnvironment } from '../screens/shared/environment';
import { type RouteParameters, SHEET_DETENTS, type SheetName } from '../screens/shared/routes';
import { useColors } from '../ui/theme';

const Stack = createNativeStackNavigator<RouteParameters>();

// Overlay has its own fade.
const OVERLAY_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal', animation: 'none' };

export function RootStack(): ReactNode {
  const { getScreenOptions, Frame } = useEnvironment().services.sheetPresentation;
  const colors = useColors();

  function renderSheetScreen(name: SheetName, component: ComponentType): ReactNode {
    const detents = SHEET_DETENTS[name];
    return (
      <Stack.Screen
        name={name}
        component={component}
        options={getScreenOptions(detents, colors.surface)}
        layout={({ children }) => <Frame detents={detents}>{children}</Frame>}
      />
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="LibraryMenu" component={LibraryMenuScreen} options={OVERLAY_OPTIONS} />
      {/* A back swipe from anywhere on the screen would conflict with dragging the caret. */}
      <Stack.Screen name="Editor" component={EditorScreen} options={{ fullScreenGestureEnabled: false }} />
      {renderSheetScreen('Appearance', AppearanceScreen)}
      {renderSheetScreen('DocumentInfo', DocumentInfoScreen)}
      {/* A transparent modal keeps the Editor's page attached, so that it can load the restored text. */}
      <Stack.Screen
        name="VersionPreview"
        component={VersionPreviewScreen}
        options={{ presentation: 'transparentModal', animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="License" component={LicenseScreen} />
      <Stack.Screen name="Dialog" component={DialogScreen} options={OVERLAY_OPTIONS} />
    </Stack.Navigator>
  );
}
