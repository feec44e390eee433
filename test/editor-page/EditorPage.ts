import { expect } from '@playwright/test';
import { encodeCommand } from '../../src/editor-protocol/commandMessages';
import type { EditorCommand, EditorPosition } from '../../src/editor-protocol/commands';
import type { EditorConfiguration } from '../../src/editor-protocol/configuration';
import type { EditorEvent } from '../../src/editor-protocol/events';
import type { BrowserDriver } from '../browser/BrowserDriver';
import { DEFAULT_CONFIGURATION } from './configuration';
import { createHostHtml } from './host';

type EventOfType<Type> = Extract<EditorEvent, { type: Type }>;

/** Parts to concatenate. A large text is described this way and generated in the browser. */
export type TextParts = (string | { text: string; repeatCount: number })[];

export interface LoadOptions extends Partial<EditorPosition> {
  configuration?: Partial<EditorConfiguration>;
  isReadOnly?: boolean;
  /** Defaults to true. */
  isFocused?: boolean;
}

/** Acts as the app: sends commands to the page and reads the events that it posted. */
export class EditorPage {
  configuration = DEFAULT_CONFIGURATION;
  loadId = 0;

  private constructor(readonly driver: BrowserDriver) {}

  static async open(driver: BrowserDriver, pageHtml: string): Promise<EditorPage> {
    const editor = new EditorPage(driver);
    await driver.openHtml(createHostHtml(pageHtml));
    await editor.waitForEvent('ready');
    return editor;
  }

  /** Resolves after the page has handled command. */
  async sendCommand(command: EditorCommand): Promise<void> {
    await this.driver.evaluate(
      (messages) => messages.forEach(window.host.postMessage),
      encodeCommand(command),
    );
  }

  async configure(overrides: Partial<EditorConfiguration> = {}): Promise<void> {
    this.configuration = { ...this.configuration, ...overrides };
    await this.sendCommand({ type: 'configure', configuration: this.configuration });
  }

  /** Configures the page, loads the text, focuses the editor and waits until the layout is stable. */
  async loadDocument(text: string | TextParts, options: LoadOptions = {}): Promise<void> {
    const { configuration, cursorOffset = 0, scrollOffset = cursorOffset, isReadOnly = false } = options;
    await this.configure(configuration);
    this.loadId += 1;
    await this.driver.evaluate(
      ({ parts, ...fields }) => {
        const text = parts.map((part) =>
          typeof part === 'string' ? part : part.text.repeat(part.repeatCount),
        );
        window.host.sendCommand({ type: 'loadDocument', text: text.join(''), ...fields });
      },
      {
        parts: typeof text === 'string' ? [text] : text,
        loadId: this.loadId,
        isReadOnly,
        position: { cursorOffset, scrollOffset },
      },
    );
    if (options.isFocused ?? true) await this.sendCommand({ type: 'focusEditor' });
    await this.waitUntilStable();
  }

  /** Resolves once the fonts are loaded and the scroll offset and height are equal in consecutive frames. */
  async waitUntilStable(): Promise<void> {
    await this.driver.evaluate(async (requiredFrameCount) => {
      const { pageDocument, pageWindow } = window.host;
      let previousLayout = '';
      for (let frameCount = 0; frameCount < requiredFrameCount;) {
        await new Promise((resolve) => pageWindow.requestAnimationFrame(resolve));
        const scroller = pageDocument.querySelector('.cm-scroller');
        const layout = `${scroller?.scrollTop} ${scroller?.scrollHeight}`;
        frameCount = layout === previousLayout && pageDocument.fonts.status === 'loaded' ? frameCount + 1 : 0;
        previousLayout = layout;
      }
    }, 5);
  }

  async getEvents<Type extends EditorEvent['type']>(type: Type): Promise<EventOfType<Type>[]> {
    const json = await this.driver.evaluate(
      (eventType) => JSON.stringify(window.host.events.filter((event) => event.type === eventType)),
      type,
    );
    return JSON.parse(json);
  }

  async getLastEvent<Type extends EditorEvent['type']>(type: Type): Promise<EventOfType<Type> | undefined> {
    return (await this.getEvents(type)).at(-1);
  }

  /** Waits until the page has posted an event of this type, and returns the last one. */
  async waitForEvent<Type extends EditorEvent['type']>(type: Type): Promise<EventOfType<Type>> {
    await expect.poll(() => this.getLastEvent(type), `${type} event`).toBeDefined();
    return (await this.getLastEvent(type)) as EventOfType<Type>;
  }

  async clearEvents(): Promise<void> {
    await this.driver.evaluate(() => void window.host.events.splice(0));
  }

  async getText(): Promise<string> {
    await this.sendCommand({ type: 'requestFullText' });
    return (await this.waitForEvent('fullText')).text;
  }

  getSelectedText(): Promise<string> {
    return this.driver.evaluate(() => String(window.host.pageDocument.getSelection()));
  }

  /** Returns the text of each rendered element that matches selector. */
  getElementTexts(selector: string): Promise<string[]> {
    return this.driver.evaluate(
      (query) =>
        Array.from(window.host.pageDocument.querySelectorAll(query), (element) => element.textContent),
      selector,
    );
  }

  /** Resizes the page, as the app does on rotation and when the keyboard appears. */
  async resize(size: { width?: number; height?: number }): Promise<void> {
    await this.driver.evaluate(({ width, height }) => {
      const { style } = window.host.frame;
      if (width) style.width = `${width}px`;
      if (height) style.height = `${height}px`;
    }, size);
  }

  getLoggedErrors(): Promise<string[]> {
    return this.driver.evaluate(() => window.host.loggedErrors);
  }
}
