import { expect, type Page } from '@playwright/test';
import type { EditorSettings } from '../../src/settings/schema';
import type { TestFiles } from './TestFiles';

/** Drives the app in the preview as a user would. */
export class PreviewApp {
  constructor(
    public page: Page,
    public url: string,
    private readonly files: TestFiles,
  ) {}

  get editorFrame() {
    return this.page.locator('iframe').first().contentFrame();
  }

  get editorText() {
    return this.editorFrame.getByLabel('Document text');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async chooseOption(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async launchApp() {
    await this.page.goto(this.url);
    await expect(this.page.getByRole('heading', { name: 'Library' })).toBeVisible();
  }

  /** Closes the tab without warning, like a killed process, and opens the app in a new one. */
  async killAndRelaunch() {
    const context = this.page.context();
    await this.page.close();
    this.page = await context.newPage();
    await this.launchApp();
  }

  executeSql(sql: string, parameters = []) {
    return this.page.evaluate(
      ([sql, parameters]) => window.preview.database.execute(sql, parameters),
      [sql, parameters],
    );
  }

  /** Stores settings through the database stand-in and restarts the app. */
  async seedSettings(settings: Partial<EditorSettings>) {
    await this.executeSql('INSERT OR REPLACE INTO settings VALUES (1, ?, ?)', [
      JSON.stringify(settings),
      new Date().toISOString(),
    ]);
    await this.launchApp();
  }

  async readStoredSettings() {
    const [row] = await this.executeSql('SELECT json FROM settings');
    return row ? JSON.parse(row.json) : {};
  }

  async pickFile(fileName: string) {
    await this.page
      .getByRole('dialog', { name: 'Open a file' })
      .getByRole('button', { name: fileName, exact: true })
      .click();
  }

  async nameFile(fileName: string) {
    await this.page.getByLabel('File name').fill(fileName);
    await this.pressButton('Save');
  }

  /** Opens an existing file from the picker, without waiting for the outcome. */
  async openFile(fileName: string) {
    await this.pressButton('Open…');
    await this.pickFile(fileName);
  }

  async openRecent(fileName: string) {
    await this.page.getByRole('button', { name: fileName }).click();
  }

  async swipeRecent(fileName: string) {
    const row = this.page.getByRole('button', { name: fileName });
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - 140, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Writes a file, opens it, and waits until it takes keystrokes. */
  async openText(text: string, fileName = 'draft.txt') {
    this.files.writeFile(fileName, text);
    await this.openFile(fileName);
    await this.waitForEditor();
  }

  async waitForEditor() {
    await expect(this.editorText).toBeFocused();
  }

  async typeText(text: string) {
    await this.page.keyboard.type(text);
  }

  async pressKeys(...keys: string[]) {
    for (const key of keys) await this.page.keyboard.press(key);
  }

  /** Moves the pointer over the page until the top bar is back, then presses one of its buttons. */
  async pressTopBarButton(name: string) {
    await expect(async () => {
      await this.page.mouse.move(100, 120);
      await this.page.mouse.move(140, 160, { steps: 2 });
      await this.getButton(name).click({ timeout: 2000 });
    }).toPass();
  }

  setKeyboardHeight(heightPx: number) {
    return this.page.evaluate((heightPx) => window.preview.setKeyboardHeight(heightPx), heightPx);
  }

  openFromFileManager(fileName: string) {
    return this.page.evaluate((fileName) => window.preview.openFromFileManager(fileName), fileName);
  }

  /** The preview's AppState follows the document's visibility. */
  setAppState(appState: 'active' | 'background') {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Posts an invalid event from the page, which makes a component throw while it renders. */
  causeRenderError() {
    return this.editorText.evaluate(() => window.ReactNativeWebView.postMessage('{"type":"guideMarker"}'));
  }
}
