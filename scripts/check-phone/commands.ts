import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the standard output. Throws, with all of the output, unless the exit status is 0. */
export function runCommand(command: string, commandArguments: string[]): string {
  const result = spawnSync(command, commandArguments, { encoding: 'utf8', maxBuffer: 64 * 1024 * 1024 });
  if (result.error) {
    throw new Error(`${command} could not run (${result.error.message}). See docs/building.md.`);
  }
  if (result.status !== 0) {
    throw new Error(`${command} exited with status ${result.status}:\n${result.stdout}${result.stderr}`);
  }
  return result.stdout;
}

export function runReactNativeCli(cliArguments: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments]);
}

export function withTemporaryDirectory(operation: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'check-phone-'));
  try {
    operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
