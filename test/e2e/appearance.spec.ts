import { expect, test } from '../preview/fixtures';
import { countFirstLineCharacters } from '../preview/measureEditor';

async function openAppearance(app, text = 'text') {
  await app.openText(text);
  await app.pressTopBarButton('Appearance');
}

async function dragPastMaximum(app, label: string) {
  const slider = app.page.getByRole('slider', { name: label });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width + 12, y + height / 2, { steps: 8 });
  await app.page.mouse.up();
  return slider;
}

async function chooseClassicMonospace(app) {
  await app.seedSettings({ widthMode: 'full' });
  await openAppearance(app, 'x'.repeat(200));
  await app.chooseOption('Classic');
  await app.pressButton(/^Typeface/);
  await app.chooseOption('IBM Plex Mono');
}

async function expectNightColors(app) {
  await expect(app.editorText).toHaveCSS('color', 'rgb(217, 209, 193)');
  await expect(app.editorFrame.locator('body')).toHaveCSS('background-color', 'rgb(16, 20, 27)');
}

test('check 7: the size stops at 32 pt', async ({ app }) => {
  await openAppearance(app);

  const slider = await dragPastMaximum(app, 'Size');

  await expect(slider).toHaveAttribute('aria-valuetext', '32 pt');
  await expect(app.getButton('Increase size')).toBeDisabled();
  await expect(app.editorText).toHaveCSS('font-size', '32px');
});

test('check 7: the line height stops at 2.0×', async ({ app }) => {
  await openAppearance(app);

  const slider = await dragPastMaximum(app, 'Line height');

  await expect(slider).toHaveAttribute('aria-valuetext', '2.0×');
  await expect(app.editorText).toHaveCSS('line-height', '38px');
});

test('check 8: Classic wraps a monospace typeface at 80 columns on a wide screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });

  await chooseClassicMonospace(app);

  await expect.poll(() => countFirstLineCharacters(app)).toBe(80);
});

test('check 8: Classic is capped by the margins on a phone', async ({ app }) => {
  await chooseClassicMonospace(app);

  await expect.poll(() => countFirstLineCharacters(app)).toBe(Math.floor((390 - 32) / (19 * 0.6)));
});

test('check 9: each preset applies its values and keeps the theme', async ({ app }) => {
  await app.seedSettings({ theme: 'paper', fontSizePt: 30, guidePositionPct: 35, scrollWindowLines: 4 });
  await openAppearance(app);
  const presetLabel = app.page.getByRole('status');
  await expect(presetLabel).toHaveText('Custom');

  await app.chooseOption(/^Minimal/);
  await expect(presetLabel).toHaveText('Minimal');
  expect(await app.readStoredSettings()).toMatchObject({
    fontId: 'inter',
    fontSizePt: 17,
    lineHeight: 1.4,
    widthMode: 'full',
    typewriterOn: false,
    chromeHidden: true,
    theme: 'paper',
  });

  await app.chooseOption(/^Writing/);
  await expect(presetLabel).toHaveText('Writing');
  expect(await app.readStoredSettings()).toMatchObject({
    fontId: 'literata',
    fontSizePt: 19,
    lineHeight: 1.6,
    widthMode: 'classic',
    typewriterOn: true,
    guidePositionPct: 50,
    scrollWindowLines: 1,
    chromeHidden: false,
    theme: 'paper',
  });
});

test('check 10: Night switches both colors and persists after a restart', async ({ app }) => {
  await openAppearance(app);

  await app.chooseOption('Night');
  await expectNightColors(app);
  await expect.poll(() => app.readStoredSettings()).toMatchObject({ theme: 'night' });

  await app.killAndRelaunch();
  await app.openRecent('draft.txt');
  await expectNightColors(app);
});

test('the System theme follows the device live', async ({ app, page }) => {
  await app.openText('text');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.editorText).toHaveCSS('color', 'rgb(230, 230, 227)');
});
