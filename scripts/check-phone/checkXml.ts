import { readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import { listFiles } from './projectFiles';

export function checkXml(): void {
  for (const filePath of listFiles('android/*.xml', '*.plist', '*.xcprivacy', '*.xcscheme')) {
    const result = XMLValidator.validate(readFileSync(filePath, 'utf8'));
    if (result !== true) throw new Error(`${filePath}:${result.err.line} ${result.err.msg}`);
  }
}
