import assert from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { getAutolinkedLibraries } from './autolinkedLibraries';
import { readInfoPlist } from './projectFiles';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
/** Matches the manifest of a source set that a release build does not merge. */
const UNMERGED_MANIFEST_PATTERN = /^(debug\w*|test|androidTest)\//;

interface PermissionElement {
  'android:name': string;
  'tools:node'?: string;
}

export function checkPermissions(): void {
  checkAndroidPermissions();

  const usageKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
  assert(usageKeys.length === 0, `Info.plist declares permissions: ${usageKeys.join(', ')}`);
}

function checkAndroidPermissions(): void {
  const removedNames = readPermissions(RELEASE_MANIFEST_PATH)
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);

  const libraryDirectories = Object.values(getAutolinkedLibraries()).flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? [],
  );
  const projectDirectories = ['android/app', 'node_modules/react-native/ReactAndroid', ...libraryDirectories];
  for (const manifestPath of projectDirectories.flatMap(listReleaseManifests)) {
    for (const { 'android:name': name } of readPermissions(manifestPath)) {
      assert(
        removedNames.includes(name),
        `${manifestPath} declares ${name}, and ${RELEASE_MANIFEST_PATH} does not remove it`,
      );
    }
  }
}

function listReleaseManifests(projectDirectory: string): string[] {
  const sourceDirectory = path.join(projectDirectory, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter(
      (filePath) => /AndroidManifest\w*\.xml$/.test(filePath) && !UNMERGED_MANIFEST_PATTERN.test(filePath),
    )
    .map((filePath) => path.join(sourceDirectory, filePath));
}

function readPermissions(manifestPath: string): PermissionElement[] {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const { manifest } = parser.parse(readFileSync(manifestPath, 'utf8'));
  return PERMISSION_TAGS.flatMap((tag) => manifest[tag] ?? []);
}
