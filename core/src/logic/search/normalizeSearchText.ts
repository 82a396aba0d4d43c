const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel marks. The marks of other scripts
// are parts of letters, so they stay.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g;

/** Characters that have no Unicode decomposition to their plain form. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Removes differences of case, accents and character width. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(PLAIN_FORM_PATTERN, (character) => PLAIN_FORMS[character] ?? character);
}
