const UNCLASSIFIED = 0;
const SEPARATOR = 1;
/** A letter, digit or accent. */
const WORD_CHARACTER = 2;
/** Punctuation that does not end a word if a word character follows it: don’t, well-known, 3.14. */
const CONNECTOR = 3;
/** A Han or kana character, which is a word by itself. */
const SINGLE_CHARACTER_WORD = 4;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const HAN_OR_KANA = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u;
const COMBINING_MARK = /[\p{Mn}\p{Mc}]/u;
/** Marks that belong to an emoji, Han or kana character, and so must not start a word. */
const VARIATION_SELECTOR_OR_VOICING_MARK = /\p{Variation_Selector}|[\u3099-\u309a]|[\uff9e-\uff9f]/u;
/** Includes the soft hyphen, the Unicode hyphens and the zero-width joiners. */
const CONNECTOR_CHARACTER = /['’.,:/@_\-\u00ad\u2010\u2011]|\p{Join_Control}/u;

/** Indexed by code point and filled on demand, so that each distinct character is classified once. */
const characterClasses = new Uint8Array(0x110000);

function classifyCharacter(character: string): number {
  if (VARIATION_SELECTOR_OR_VOICING_MARK.test(character)) return SEPARATOR;
  if (LETTER_OR_DIGIT.test(character)) {
    return HAN_OR_KANA.test(character) ? SINGLE_CHARACTER_WORD : WORD_CHARACTER;
  }
  if (COMBINING_MARK.test(character)) return WORD_CHARACTER;
  return CONNECTOR_CHARACTER.test(character) ? CONNECTOR : SEPARATOR;
}

/**
 * Counts the characters of text that start a word. That depends only on the two preceding code points,
 * which lets the editor page count a document in chunks.
 */
export function countWords(text: string): number {
  let wordCount = 0;
  let previousClass = SEPARATOR;
  let isInWord = false;
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index) ?? 0;
    if (codePoint > 0xffff) index++;

    let characterClass = characterClasses[codePoint] ?? UNCLASSIFIED;
    if (characterClass === UNCLASSIFIED) {
      characterClass = classifyCharacter(String.fromCodePoint(codePoint));
      characterClasses[codePoint] = characterClass;
    }

    if (characterClass === WORD_CHARACTER) {
      if (!isInWord) wordCount++;
      isInWord = true;
    } else {
      if (characterClass === SINGLE_CHARACTER_WORD) wordCount++;
      isInWord = characterClass === CONNECTOR && previousClass === WORD_CHARACTER;
    }
    previousClass = characterClass;
  }
  return wordCount;
}
