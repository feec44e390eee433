import { expect } from '@playwright/test';
import type { Point } from '../browser/BrowserDriver';
import type { EditorPage } from './EditorPage';

/** The values that DEFAULT_CONFIGURATION gives in a page of PAGE_SIZE. */
export const GUIDE_TOP_PX = 422;
export const LINE_HEIGHT_PX = 30;

const TOLERANCE_PX = 1.5;

/** Returns the top of the visual line of the browser's own caret, or of the selection's focus. */
export function getCaretTopPx(editor: EditorPage): Promise<number> {
  return editor.driver.evaluate(() => {
    const { pageDocument, pageWindow } = window.host;
    const { focusNode, focusOffset } = pageDocument.getSelection() as Selection;
    if (!focusNode) return NaN;
    const range = pageDocument.createRange();
    range.setStart(focusNode, focusOffset);
    const element = (focusNode.nodeType === Node.TEXT_NODE ? focusNode.parentElement : focusNode) as Element;
    const { top, bottom } = Array.from(range.getClientRects()).at(-1) ?? element.getBoundingClientRect();
    return (top + bottom - parseFloat(pageWindow.getComputedStyle(element).lineHeight)) / 2;
  });
}

/** Returns the center of the first rendered occurrence of text. */
export function findTextCenter(editor: EditorPage, text: string): Promise<Point> {
  return editor.driver.evaluate((searchText) => {
    const { pageDocument } = window.host;
    const content = pageDocument.querySelector('.cm-content') as Element;
    const walker = pageDocument.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const index = String(walker.currentNode.textContent).indexOf(searchText);
      if (index === -1) continue;
      const range = pageDocument.createRange();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + searchText.length);
      const { x, y, width, height } = range.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }
    throw new Error(`The text "${searchText}" is not rendered.`);
  }, text);
}

export async function getScrollTop(editor: EditorPage): Promise<number> {
  await editor.waitUntilStable();
  return editor.driver.evaluate(
    () => window.host.pageDocument.querySelector('.cm-scroller')?.scrollTop ?? NaN,
  );
}

/** Waits until the page rests with the top of the caret's line at expectedTopPx. */
export async function expectCaretTop(editor: EditorPage, expectedTopPx: number): Promise<void> {
  await expect(async () => {
    await editor.waitUntilStable();
    const topPx = await getCaretTopPx(editor);
    expect(Math.abs(topPx - expectedTopPx), `caret at ${topPx} px`).toBeLessThanOrEqual(TOLERANCE_PX);
  }).toPass({ timeout: 15_000 });
}

/** Turns the mouse wheel and waits until the page has scrolled and stopped. */
export async function scrollManually(editor: EditorPage, distancePx: number): Promise<void> {
  const initialScrollTop = await getScrollTop(editor);
  await editor.driver.scrollWheel({ x: 200, y: 300 }, distancePx);
  await expect.poll(() => getScrollTop(editor)).not.toBe(initialScrollTop);
}

/** Resolves after every timer that the page has set for at most delayMs has fired. */
export async function waitForPageTimers(editor: EditorPage, delayMs: number): Promise<void> {
  await editor.driver.evaluate(
    (timeoutMs) => new Promise((resolve) => window.host.pageWindow.setTimeout(resolve, timeoutMs)),
    delayMs,
  );
}
