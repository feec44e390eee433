import { type Browser, type CDPSession, chromium, type Page } from '@playwright/test';
import { findChromium } from '../../scripts/findChromium';
import { type BrowserDriver, type Point, WINDOW_SIZE } from './BrowserDriver';
import { HtmlServer } from './HtmlServer';

export class ChromiumDriver implements BrowserDriver {
  private readonly server = new HtmlServer();

  private constructor(
    private readonly browser: Browser,
    readonly page: Page,
    /** For what only Chromium offers: IME composition, touch input, CPU throttling and heap sizes. */
    readonly devTools: CDPSession,
  ) {}

  static async launch(): Promise<ChromiumDriver> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ viewport: WINDOW_SIZE });
    return new ChromiumDriver(browser, page, await page.context().newCDPSession(page));
  }

  async openHtml(html: string): Promise<void> {
    await this.page.goto(await this.server.serveHtml(html));
  }

  evaluate<Result, Argument>(
    pageFunction: (argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return this.page.evaluate(pageFunction as (argument: unknown) => Result, argument);
  }

  typeText(text: string): Promise<void> {
    return this.page.keyboard.type(text);
  }

  pressKey(chord: string): Promise<void> {
    return this.page.keyboard.press(chord);
  }

  click({ x, y }: Point): Promise<void> {
    return this.page.mouse.click(x, y);
  }

  doubleClick({ x, y }: Point): Promise<void> {
    return this.page.mouse.dblclick(x, y);
  }

  moveMouse({ x, y }: Point): Promise<void> {
    return this.page.mouse.move(x, y);
  }

  pressMouseButton(): Promise<void> {
    return this.page.mouse.down();
  }

  releaseMouseButton(): Promise<void> {
    return this.page.mouse.up();
  }

  async scrollWheel(point: Point, deltaYPx: number): Promise<void> {
    await this.moveMouse(point);
    await this.page.mouse.wheel(0, deltaYPx);
  }

  async close(): Promise<void> {
    await this.browser.close();
    this.server.close();
  }
}
