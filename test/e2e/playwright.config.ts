import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from '../preview/previewConfig';

export default defineConfig(createPreviewConfig('e2e'));
