import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SheetDetents } from '../../platform/Services';
import type { SnapshotSummary } from '../../storage/SnapshotRepository';
import type { DialogContent } from '../../ui/Dialog';

export type RouteParameters = {
  Library: undefined;
  LibraryMenu: undefined;
  Editor: undefined;
  Appearance: undefined;
  DocumentInfo: undefined;
  VersionPreview: { snapshot: SnapshotSummary };
  About: undefined;
  Shortcuts: undefined;
  Licenses: undefined;
  License: { name: string; identifier: string; text: string };
  Dialog: { dialogId: string; content: DialogContent };
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;

export type RootNavigation = NavigationContainerRefWithCurrent<RouteParameters>;

export const SHEET_DETENTS = {
  Appearance: [0.55, 0.93],
  DocumentInfo: [0.72, 0.93],
} satisfies Record<string, SheetDetents>;

export type SheetName = keyof typeof SHEET_DETENTS;

export function isSheetName(routeName: string): routeName is SheetName {
  return routeName in SHEET_DETENTS;
}
