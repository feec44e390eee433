import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { compress } from 'wawoff2';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');
const FONT_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/editor-fonts');

/** The WebView of iOS 15.1, and an Android System WebView that was last updated in 2021. */
const BROWSER_TARGETS = ['safari15.1', 'chrome90'];

async function bundleScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PROJECT_DIRECTORY, 'src/editor-page/main.ts')],
    bundle: true,
    minify: true,
    write: false,
    target: BROWSER_TARGETS,
    // Both targets have \p{...}. esbuild counts it as missing until an engine knows the latest Unicode scripts.
    supported: { 'regexp-unicode-property-escapes': true },
    // esbuild turns a regular expression that a target cannot parse into one that throws at run time.
    logOverride: { 'unsupported-regexp': 'error' },
  });
  return outputFiles.map((file) => file.text).join('');
}

/** WOFF2 halves the page's start time. Compressing takes seconds, so the result is cached by content. */
async function compressFont(font: Buffer): Promise<Buffer> {
  const cachePath = path.join(
    FONT_CACHE_DIRECTORY,
    `${createHash('sha256').update(font).digest('hex')}.woff2`,
  );
  if (!existsSync(cachePath)) {
    await mkdir(FONT_CACHE_DIRECTORY, { recursive: true });
    // Test workers build the page at the same time. The rename keeps them from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await writeFile(temporaryPath, Buffer.from(await compress(font)));
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath);
}

/** Returns the font in WOFF2 format. */
export async function readFontAsBase64(fontFamily: string): Promise<string> {
  const font = await readFile(path.join(FONT_DIRECTORY, `${fontFamily}.ttf`));
  return (await compressFont(font)).toString('base64');
}

/** The fonts are data blocks, which the page's start does not parse. addFont decodes the one in use. */
async function createFontElements(): Promise<string> {
  const fileNames = (await readdir(FONT_DIRECTORY)).filter((fileName) => fileName.endsWith('-Regular.ttf'));
  const elements: string[] = [];
  // One font at a time, because compress returns a view of memory that its next call overwrites.
  for (const fontFamily of fileNames.map((fileName) => path.parse(fileName).name)) {
    elements.push(
      `<script type="font/woff2" id="${fontFamily}">${await readFontAsBase64(fontFamily)}</script>`,
    );
  }
  return elements.join('\n');
}

function createContentSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Returns the editor page as one HTML document that contains its script and fonts and loads nothing. */
export async function buildEditorPage(): Promise<string> {
  const [script, fontElements] = await Promise.all([bundleScript(), createFontElements()]);
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<title>Document</title>
<style>
html,body{height:100%;margin:0;overflow:hidden;-webkit-text-size-adjust:none;text-size-adjust:none}
</style>
${fontElements}
</head>
<body><script>${script}</script></body>
</html>`;
}
