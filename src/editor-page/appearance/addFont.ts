import { memoize } from 'es-toolkit';

/**
 * Decodes the font that the page's HTML holds for fontFamily, once. Unlike a font from a URL, it is available
 * at once, so the text is never laid out in a fallback font first.
 */
export const addFont = memoize((fontFamily: string): void => {
  const base64 = document.getElementById(fontFamily)?.textContent;
  if (!base64) throw new Error(`The page has no font for fontFamily "${fontFamily}".`);
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length).map((_byte, index) => binary.charCodeAt(index));
  document.fonts.add(new FontFace(fontFamily, bytes));
});
