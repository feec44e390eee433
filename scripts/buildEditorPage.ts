import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');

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

async function createFontFaceRule(fileName: string): Promise<string> {
  const base64 = await readFile(path.join(FONT_DIRECTORY, fileName), 'base64');
  return `@font-face{font-family:"${path.parse(fileName).name}";src:url(data:font/ttf;base64,${base64})}`;
}

async function createFontFaceRules(): Promise<string> {
  const fileNames = (await readdir(FONT_DIRECTORY)).filter((fileName) => fileName.endsWith('-Regular.ttf'));
  return (await Promise.all(fileNames.map(createFontFaceRule))).join('\n');
}

function createContentSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Returns the editor page as one HTML document that contains its script and fonts and loads nothing. */
export async function buildEditorPage(): Promise<string> {
  const [script, fontFaceRules] = await Promise.all([bundleScript(), createFontFaceRules()]);
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<title>Document</title>
<style>
html,body{height:100%;margin:0;overflow:hidden;-webkit-text-size-adjust:none;text-size-adjust:none}
${fontFaceRules}
</style>
</head>
<body><script>${script}</script></body>
</html>`;
}
