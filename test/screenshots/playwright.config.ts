import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from '../preview/previewConfig';

export default defineConfig(createPreviewConfig('screenshots'), { use: { deviceScaleFactor: 2 } });
