/** Two regional indicators. */
const FLAG = /\p{Regional_Indicator}{2}/gu;

/**
 * What belongs to the preceding character: an accent or vowel sign, a skin tone, a trailing Hangul jamo, or a
 * zero-width joiner with the emoji that it joins.
 */
const CONTINUATION =
  /[\p{Grapheme_Extend}\p{Mc}\p{Emoji_Modifier}\u1160-\u11ff]|\u200d\p{Extended_Pictographic}?/gu;

const LOW_SURROGATE_OR_LINE_BREAK = /[\udc00-\udfff\n]/g;

/**
 * Counts the user-perceived characters of text, without its LF line breaks, by reducing each to one code unit.
 * Intl.Segmenter needs microseconds for each character, which would delay keystrokes.
 */
export function countCharacters(text: string): number {
  return text.replace(FLAG, ' ').replace(CONTINUATION, '').replace(LOW_SURROGATE_OR_LINE_BREAK, '').length;
}
