import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '../../scripts/findChromium';

/** The Playwright settings of a suite that runs the whole app in the preview. */
export function createPreviewConfig(suiteName: string): PlaywrightTestConfig {
  return {
    globalSetup: path.join(__dirname, 'buildPreview.ts'),
    outputDir: path.join(__dirname, '../../test-results', suiteName),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      viewport: { width: 390, height: 844 },
      launchOptions: { executablePath: findChromium() },
      actionTimeout: 30_000,
    },
  };
}
