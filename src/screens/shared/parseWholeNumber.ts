/** Returns the number that text spells in decimal digits, or null if it has any other character. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
