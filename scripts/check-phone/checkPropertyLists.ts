import { readFileSync } from 'node:fs';
import { parse } from 'plist';
import { listFiles } from './projectFiles';

export function checkPropertyLists(): void {
  for (const filePath of listFiles('*.plist', '*.xcprivacy')) {
    try {
      parse(readFileSync(filePath, 'utf8'));
    } catch (error) {
      throw new Error(`${filePath} is not a property list: ${String(error)}`, { cause: error });
    }
  }
}
