import { test as baseTest, expect } from '@playwright/test';
import { once } from 'es-toolkit';
import { buildEditorPage } from '../../scripts/buildEditorPage';
import type { BrowserDriver, EngineName } from '../browser/BrowserDriver';
import { launchBrowser } from '../browser/launchBrowser';
import { EditorPage } from './EditorPage';

interface WorkerFixtures {
  engineName: EngineName;
  driver: BrowserDriver;
}

const getPageHtml = once(buildEditorPage);

export const test = baseTest.extend<{ editor: EditorPage }, WorkerFixtures>({
  engineName: ['chromium', { scope: 'worker', option: true }],
  driver: [
    async ({ engineName }, use) => {
      const driver = await launchBrowser(engineName);
      await use(driver);
      await driver.close();
    },
    { scope: 'worker' },
  ],
  /** A page that has posted ready. The test fails if the page throws or logs an error or a warning. */
  editor: async ({ driver }, use) => {
    const editor = await EditorPage.open(driver, await getPageHtml());
    await use(editor);
    expect(await editor.getLoggedErrors()).toEqual([]);
  },
});

export { expect };
