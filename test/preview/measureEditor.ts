import { expect } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

const GUIDE_TOLERANCE_PX = 1.5;

export function createNumberedLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`).join('\n');
}

export function getLine(app: PreviewApp, text: string) {
  return app.editorText.getByText(text, { exact: true });
}

export async function getLineTop(app: PreviewApp, text: string) {
  return (await getLine(app, text).boundingBox()).y;
}

export async function expectLineTop(app: PreviewApp, text: string, expectedTopPx: number) {
  await expect
    .poll(async () => Math.abs((await getLineTop(app, text)) - expectedTopPx))
    .toBeLessThanOrEqual(GUIDE_TOLERANCE_PX);
}

/** Returns the scroll offset in each of the next frameCount frames. */
export function recordScrollOffsets(app: PreviewApp, frameCount: number): Promise<number[]> {
  return app.editorFrame.locator('.cm-scroller').evaluate(async (scroller, frameCount) => {
    const offsets = [];
    while (offsets.length < frameCount) {
      offsets.push(scroller.scrollTop);
      await new Promise(requestAnimationFrame);
    }
    return offsets;
  }, frameCount);
}

/** Returns the number of characters on the first visual line. */
export function countFirstLineCharacters(app: PreviewApp): Promise<number> {
  return app.editorText
    .locator('.cm-line')
    .first()
    .evaluate((line) => {
      const textNode = line.firstChild as Text;
      const range = document.createRange();
      range.setStart(textNode, 0);
      for (let length = 1; length <= textNode.length; length++) {
        range.setEnd(textNode, length);
        if (range.getClientRects().length > 1) return length - 1;
      }
      return textNode.length;
    });
}
