import assert from 'node:assert';
import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'plist';
import { runCommand } from './commands';

/** Lists the files that match the Git pathspecs and that Git does not ignore. Throws if there are none. */
export function listFiles(...pathspecs: string[]): string[] {
  const output = runCommand('git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
    ...pathspecs,
  ]);
  const filePaths = output.split('\0').filter((filePath) => existsSync(filePath));
  assert(filePaths.length > 0, `No file matches ${pathspecs.join(', ')}`);
  return filePaths;
}

export function readInfoPlist(): Record<string, unknown> {
  return parse(readFileSync('ios/FocusedWriting/Info.plist', 'utf8')) as Record<string, unknown>;
}
