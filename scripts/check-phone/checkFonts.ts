import assert from 'node:assert';
import path from 'node:path';
import { listFiles, readInfoPlist } from './projectFiles';

/** Both projects bundle all of assets/fonts, but iOS loads only the files that UIAppFonts lists. */
export function checkFonts(): void {
  const expectedPaths = listFiles('assets/fonts').map((fontPath) => path.relative('assets', fontPath));
  assert.deepStrictEqual(readInfoPlist().UIAppFonts, expectedPaths.sort());
}
