import { cpSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const SAMPLES_DIRECTORY = path.join(import.meta.dirname, '../samples');
const DEFAULT_DIRECTORY = path.join(import.meta.dirname, '../../documents');

/** Returns DOCUMENTS_DIRECTORY, or else the default directory, which starts with a copy of the samples. */
export function prepareDocumentsDirectory(): string {
  const { DOCUMENTS_DIRECTORY } = process.env;
  if (DOCUMENTS_DIRECTORY) {
    mkdirSync(DOCUMENTS_DIRECTORY, { recursive: true });
    return path.resolve(DOCUMENTS_DIRECTORY);
  }
  if (!existsSync(DEFAULT_DIRECTORY)) cpSync(SAMPLES_DIRECTORY, DEFAULT_DIRECTORY, { recursive: true });
  return DEFAULT_DIRECTORY;
}
