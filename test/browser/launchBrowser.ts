import type { BrowserDriver, EngineName } from './BrowserDriver';
import { ChromiumDriver } from './ChromiumDriver';
import { WebKitDriver } from './WebKitDriver';

export function launchBrowser(engineName: EngineName): Promise<BrowserDriver> {
  return engineName === 'chromium' ? ChromiumDriver.launch() : WebKitDriver.launch();
}
