const CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty';
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];

const NUMERALS = new Map<string, string>([
  ...CARDINALS.split(' ').map((word, index) => [word, `${index + 1}`] as const),
  ...ORDINALS.split(' ').map(
    (word, index) => [word, `${index + 1}${ORDINAL_SUFFIXES[index] ?? 'th'}`] as const,
  ),
  ['thirty', '30'],
  ['thirtieth', '30th'],
  ['forty', '40'],
  ['fifty', '50'],
  ['sixty', '60'],
  ['ninety', '90'],
]);

const TENS_DIGITS = new Map(Object.entries({ oh: 0, twenty: 2, thirty: 3, forty: 4, fifty: 5 }));

/** "three" is "3", "twenty-first" is "21st" and "oh five" is "05". `words` is lower case. */
export function toNumeral(words: string): string | undefined {
  const [, tensWord = '', unitsWord = ''] = /^(\w+)[ -](\w+)$/.exec(words) ?? [];
  const tensDigit = TENS_DIGITS.get(tensWord);
  if (tensDigit === undefined) return NUMERALS.get(words);

  const units = NUMERALS.get(unitsWord) ?? '';
  return parseInt(units, 10) < 10 ? `${tensDigit}${units}` : undefined;
}
