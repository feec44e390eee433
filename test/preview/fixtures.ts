import { mkdir } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import { createDocumentsPlugin } from '../../dev/server/documentsPlugin';
import { PreviewApp } from './PreviewApp';
import { TestFiles } from './TestFiles';

export { expect };

/** Each test gets its own documents directory, server and browser storage, and fails on an uncaught error. */
export const test = baseTest.extend<{ files: TestFiles; app: PreviewApp }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  files: async ({}, use, testInfo) => {
    const directory = testInfo.outputPath('Novel');
    await mkdir(directory, { recursive: true });
    await use(new TestFiles(directory));
  },

  app: async ({ page, context, files }, use) => {
    const server = await preview({
      configFile: false,
      logLevel: 'error',
      plugins: [createDocumentsPlugin(files.access)],
      build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
      preview: { host: '127.0.0.1', port: 0 },
    });
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));

    const app = new PreviewApp(page, server.resolvedUrls?.local[0], files);
    await app.launchApp();
    await use(app);

    await server.close();
    expect(uncaughtErrors).toEqual([]);
  },
});
