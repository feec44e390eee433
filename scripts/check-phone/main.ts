import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkCodegen } from './checkCodegen';
import { checkFonts } from './checkFonts';
import { checkGradle } from './checkGradle';
import { checkKotlin } from './checkKotlin';
import { checkPermissions } from './checkPermissions';
import { checkPropertyLists } from './checkPropertyLists';
import { checkSwift } from './checkSwift';
import { checkXcodeProject } from './checkXcodeProject';
import { checkXml } from './checkXml';

/** Each check throws if it fails. None needs Xcode or the Android SDK. */
const CHECKS: Record<string, () => void> = {
  swift: checkSwift,
  kotlin: checkKotlin,
  gradle: checkGradle,
  plist: checkPropertyLists,
  xml: checkXml,
  xcode: checkXcodeProject,
  fonts: checkFonts,
  autolinking: checkAutolinking,
  permissions: checkPermissions,
  codegen: checkCodegen,
  'bundle-ios': () => checkBundle('ios'),
  'bundle-android': () => checkBundle('android'),
};

function runCheck(checkName: string): void {
  const check = CHECKS[checkName];
  if (!check) throw new Error(`checkName "${checkName}" is not one of ${Object.keys(CHECKS).join(', ')}`);
  check();
}

const requestedCheckNames = process.argv.slice(2);
for (const checkName of requestedCheckNames.length > 0 ? requestedCheckNames : Object.keys(CHECKS)) {
  try {
    runCheck(checkName);
    console.log(`PASS ${checkName}`);
  } catch (error) {
    console.error(`FAIL ${checkName}\n${error instanceof Error ? error.message : String(error)}\n`);
    process.exitCode = 1;
  }
}
