const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const EXTENDED_LATIN_LETTERS = /[\u00df-\u017f]/g;
const APOSTROPHES = /['’‘ʼ`]/g;

/** Without it, a right-to-left name at the start reverses the order of the sentence. */
export const LEFT_TO_RIGHT_MARK = '\u200E';

/** Latin letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Removes case, accents, apostrophes and extra whitespace, for comparing search text. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(EXTENDED_LATIN_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate for texts that contain every word of `query`, both folded. */
export function createWordMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/[ ,]+/);
  return (text) => {
    const foldedText = foldText(text);
    return words.every((word) => foldedText.includes(word));
  };
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts code points, as the server's length limits do; `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first letter or digit of the first words of `name`, else its first character. */
export function getInitials(name: string, maxLength = 2): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [firstCharacter = ''] = name.trim();
  return initials.slice(0, maxLength).join('').toUpperCase() || firstCharacter;
}
