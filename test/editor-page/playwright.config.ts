import { defineConfig } from '@playwright/test';
import type { EngineName } from '../browser/BrowserDriver';

export default defineConfig<object, { engineName: EngineName }>({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/editor-page',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  projects: [
    { name: 'chromium', use: { engineName: 'chromium' } },
    { name: 'webkit', use: { engineName: 'webkit' } },
  ],
});
