import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { type Actions, Builder, Key, type WebDriver } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote';
import which from 'which';
import { type BrowserDriver, type Point, WINDOW_SIZE } from './BrowserDriver';
import { HtmlServer } from './HtmlServer';

declare module 'selenium-webdriver/lib/input' {
  // selenium-webdriver has this method, but its type definitions do not.
  interface Actions {
    scroll(x: number, y: number, deltaX: number, deltaY: number): Actions;
  }
}

const SCRIPT_TIMEOUT_MS = 300_000;
const TOOLBAR_HEIGHT_PX = 100;

const WEBDRIVER_KEYS: Record<string, string> = {
  Alt: Key.ALT,
  ArrowDown: Key.ARROW_DOWN,
  ArrowLeft: Key.ARROW_LEFT,
  ArrowRight: Key.ARROW_RIGHT,
  ArrowUp: Key.ARROW_UP,
  Backspace: Key.BACK_SPACE,
  Control: Key.CONTROL,
  Delete: Key.DELETE,
  End: Key.END,
  Enter: Key.RETURN,
  Escape: Key.ESCAPE,
  Home: Key.HOME,
  PageDown: Key.PAGE_DOWN,
  PageUp: Key.PAGE_UP,
  Shift: Key.SHIFT,
  Tab: Key.TAB,
};

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function startDisplayServer(): Promise<{ displayServer: ChildProcess; display: string }> {
  const screen = `${WINDOW_SIZE.width}x${WINDOW_SIZE.height + TOOLBAR_HEIGHT_PX}x24`;
  // With -displayfd, Xvfb chooses a free display number and prints it once it accepts connections.
  const displayServer = spawn(which.sync('Xvfb'), ['-displayfd', '1', '-screen', '0', screen], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  process.once('exit', () => displayServer.kill());
  const [output] = await once(displayServer.stdout, 'data');
  return { displayServer, display: `:${String(output).trim()}` };
}

/** Drives WebKitGTK on a virtual display. Needs the Debian packages webkit2gtk-driver and xvfb. */
export class WebKitDriver implements BrowserDriver {
  private readonly server = new HtmlServer();
  private totalWheelDistancePx = 0;

  private constructor(
    private readonly displayServer: ChildProcess,
    private readonly service: DriverService,
    private readonly session: WebDriver,
  ) {}

  static async launch(): Promise<WebKitDriver> {
    const executablePath = which.sync('WebKitWebDriver');
    const { displayServer, display } = await startDisplayServer();
    const port = await findFreePort();
    const service = new DriverService(executablePath, {
      hostname: '127.0.0.1',
      port,
      args: ['--host=127.0.0.1', `--port=${port}`],
      env: { ...process.env, DISPLAY: display, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    });
    const session = await new Builder()
      .usingServer(await service.start())
      .withCapabilities({ browserName: 'MiniBrowser', timeouts: { script: SCRIPT_TIMEOUT_MS } })
      .build();
    await session
      .manage()
      .window()
      .setRect({ width: WINDOW_SIZE.width, height: WINDOW_SIZE.height + TOOLBAR_HEIGHT_PX });
    return new WebKitDriver(displayServer, service, session);
  }

  async openHtml(html: string): Promise<void> {
    await this.session.get(await this.server.serveHtml(html));
  }

  evaluate<Result, Argument>(
    pageFunction: (argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return this.session.executeScript(pageFunction, argument);
  }

  typeText(text: string): Promise<void> {
    return this.session.actions().sendKeys(text.replaceAll('\n', Key.RETURN)).perform();
  }

  pressKey(chord: string): Promise<void> {
    const keys = chord.split('+').map((key) => WEBDRIVER_KEYS[key] ?? key);
    const actions = this.session.actions();
    for (const key of keys) actions.keyDown(key);
    for (const key of keys.reverse()) actions.keyUp(key);
    return actions.perform();
  }

  click(point: Point): Promise<void> {
    return this.createMoveAction(point).click().perform();
  }

  doubleClick(point: Point): Promise<void> {
    return this.createMoveAction(point).doubleClick().perform();
  }

  moveMouse(point: Point): Promise<void> {
    return this.createMoveAction(point).perform();
  }

  pressMouseButton(): Promise<void> {
    return this.session.actions().press().perform();
  }

  releaseMouseButton(): Promise<void> {
    return this.session.actions().release().perform();
  }

  scrollWheel({ x, y }: Point, deltaYPx: number): Promise<void> {
    // WebKit scrolls by the difference between this action's distance and the previous action's.
    this.totalWheelDistancePx += deltaYPx;
    return this.session
      .actions()
      .scroll(Math.round(x), Math.round(y), 0, this.totalWheelDistancePx)
      .perform();
  }

  async close(): Promise<void> {
    try {
      await this.session.quit();
    } finally {
      await this.service.kill();
      this.displayServer.kill();
      this.server.close();
    }
  }

  private createMoveAction({ x, y }: Point): Actions {
    return this.session.actions().move({ x: Math.round(x), y: Math.round(y), duration: 0 });
  }
}
