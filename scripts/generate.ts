import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import packageJson from '../package.json';
import { buildEditorPage } from './buildEditorPage';
import { collectFontLicenses, collectLibraryLicenses } from './collectLicenses';

const OUTPUT_DIRECTORY = path.join(__dirname, '../generated');

async function writeJson(fileName: string, value: object): Promise<void> {
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(value));
}

/** Builds the files in generated/, which the app imports. */
async function generateFiles(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeJson('editorPage.json', { html: await buildEditorPage() });
  await writeJson('about.json', {
    version: packageJson.version,
    fontLicenses: collectFontLicenses(),
    libraryLicenses: collectLibraryLicenses(),
  });
}

void generateFiles();
