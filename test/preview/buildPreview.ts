import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { build } from 'vite';

const VITE_CONFIG_PATH = path.join(__dirname, '../../dev/vite.config.mts');

/** Playwright's global setup: builds the preview once, into PREVIEW_BUILD_DIRECTORY. Returns the teardown. */
export default async function buildPreview() {
  const outDir = await mkdtemp(path.join(os.tmpdir(), 'preview-build-'));
  process.env.PREVIEW_BUILD_DIRECTORY = outDir;
  await build({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
  });
  return () => rm(outDir, { recursive: true });
}
