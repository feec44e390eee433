import path from 'node:path';
import { test } from '../preview/fixtures';
import { DEVICES } from './devices';
import { EDITOR_SCENES } from './editorScenes';
import { FILE_STATE_SCENES } from './fileStateScenes';
import { LIBRARY_SCENES } from './libraryScenes';
import { SHEET_SCENES } from './sheetScenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SCENES = { ...LIBRARY_SCENES, ...EDITOR_SCENES, ...FILE_STATE_SCENES, ...SHEET_SCENES };

/** Long enough for every transition, recentering and delayed loading indicator. */
const SETTLE_TIME_MS = 700;

for (const device of DEVICES) {
  test.describe(device.name, () => {
    test.use({ viewport: device.viewport, colorScheme: device.colorScheme });

    for (const [sceneName, showScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ app, files, page }) => {
        const launchApp = (settings = {}) => app.seedSettings({ theme: device.theme, ...settings });
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.safeAreaInsets });
        app.url += `?fontScale=${device.fontScale}`;
        await launchApp();

        await showScene({
          app,
          files,
          launchApp,
          showKeyboard: () => app.setKeyboardHeight(device.keyboardHeightPx),
        });

        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, device.name, `${sceneName}.png`),
          caret: 'initial',
        });
      });
    }
  });
}
