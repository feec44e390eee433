import assert from 'node:assert';
import path from 'node:path';
import { getAutolinkedLibraries } from './autolinkedLibraries';
import { listFiles } from './projectFiles';

export function checkAutolinking(): void {
  const libraries = getAutolinkedLibraries();
  for (const manifestPath of listFiles('modules/*/package.json')) {
    const moduleName = path.basename(path.dirname(manifestPath));
    assert(moduleName in libraries, `${moduleName} is not listed in react-native.config.js`);
  }
  for (const [libraryName, { platforms }] of Object.entries(libraries)) {
    assert(platforms.ios?.podspecPath, `${libraryName} is not linked on iOS: it has no podspec`);
    assert(platforms.android?.libraryName, `${libraryName} is not linked on Android`);
  }
}
