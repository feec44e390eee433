import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

interface Icon {
  outputPath: string;
  sizePx: number;
  /** The CSS of the square element that contains the mark. */
  style: string;
}

const BACKGROUND_COLOR = '#1F5C73';
const IOS_DIRECTORY = 'ios/FocusedWriting/Images.xcassets/AppIcon.appiconset';
const ANDROID_DIRECTORY = 'android/app/src/main/res/mipmap-xxxhdpi';

const ICONS: Icon[] = [
  { outputPath: `${IOS_DIRECTORY}/icon.png`, sizePx: 1024, style: `background: ${BACKGROUND_COLOR}` },
  // iOS draws the background of the dark icon, and colors the tinted icon by its luminance.
  { outputPath: `${IOS_DIRECTORY}/icon-dark.png`, sizePx: 1024, style: '' },
  {
    outputPath: `${IOS_DIRECTORY}/icon-tinted.png`,
    sizePx: 1024,
    style: 'background: black; filter: grayscale(1)',
  },
  // An adaptive icon is 108 dp wide. Only the central circle of 66 dp is visible under every mask.
  { outputPath: `${ANDROID_DIRECTORY}/ic_launcher_foreground.png`, sizePx: 432, style: 'scale: 0.62' },
  // Android 7 has no adaptive icons.
  {
    outputPath: `${ANDROID_DIRECTORY}/ic_launcher.png`,
    sizePx: 192,
    style: `background: ${BACKGROUND_COLOR}; border-radius: 22%; scale: 0.9`,
  },
];

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync('assets/icon-mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { outputPath, sizePx, style } of ICONS) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<div style="position: fixed; inset: 0; ${style}">${markSvg}</div>`);
      // The App Store refuses a default icon with an alpha channel. Chromium omits it from an opaque image.
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
