import { runCommand } from './commands';
import { listFiles } from './projectFiles';

/** Checks syntax, and style as .editorconfig sets it. */
export function checkKotlin(): void {
  runCommand('ktlint', ['--relative', ...listFiles('*.kt')]);
}
