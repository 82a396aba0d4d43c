import { toNumeral } from './numberWords';

export type Token = {
  /** The characters as typed, from `start` up to but excluding `end`. */
  source: string;
  /** Lower case, with abbreviations expanded and number words as numerals. */
  normalized: string;
  start: number;
  end: number;
};

/** Bounds the work per keystroke. Longer text is far over the title limit and gives no tokens. */
const MAX_TEXT_LENGTH = 1000;

const WORD_EDGE = '[^\\s.,;:!?()[\\]"“”@~–—-]';
const QUOTATION = '"[^"]*"|“[^”]*”|[\'‘][^\'‘’]*[\'’](?!\\w)';
const DOTTED_MERIDIEM = '(?:\\d[\\d:.]{0,4})?[apAP]\\.[mM]\\.';
// A handle such as "@monday" is one token, and "tomorrow@3" is three.
const AT_SIGN_WORD = '@[a-zA-Z]\\w*|\\w+(?=@\\d)';

// A quotation is one token, and a word keeps its inner punctuation, so that no rule matches inside
// a quoted title, a URL, a file name or a possessive.
const TOKEN_PATTERN = new RegExp(
  `${QUOTATION}|${DOTTED_MERIDIEM}|${AT_SIGN_WORD}|${WORD_EDGE}(?:[^\\s,;()—]*${WORD_EDGE})?|\\S`,
  'g',
);

const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [
    /^(?:tmm?rw?|tmw|tomm|tomor|tmoro?|tomoz|tomo|tomorr?o|tomm?orr?ow|tomrw|2morrow|2moro|2mrw)$/,
    'tomorrow',
  ],
  [/^(?:tdy|2day)$/, 'today'],
  [/^(?:tonite|2nite|2night)$/, 'tonight'],
  [/^nxt$/, 'next'],
  [/^wk(s?)$/, 'week$1'],
  [/^wke?nd(s?)$/, 'weekend$1'],
  [/^mth(s?)$/, 'month$1'],
  [/^yr(s?)$/, 'year$1'],
  [/^hr(s?)$/, 'hour$1'],
  [/^min(s?)$/, 'minute$1'],
  [/^o['’]clock$/, 'oclock'],
  [/^([\d:.]*[ap])\.m\.?$/, '$1m'],
  [/^@$/, 'at'],
  [/^&$/, 'and'],
  [/[–—]/g, '-'],
];

function normalizeWord(source: string): string {
  const word = source.toLowerCase();
  const spelling = SPELLINGS.find(([pattern]) => word.search(pattern) >= 0);
  return spelling ? word.replace(...spelling) : (toNumeral(word) ?? word);
}

/** The single token that two words form, as dictation writes "forty five", "p m" and "o clock". */
function normalizeWordPair(source: string): string | undefined {
  const words = source.toLowerCase();
  return /^(?:[ap] m|o clock)$/.test(words) ? words.replace(' ', '') : toNumeral(words);
}

export function tokenizeText(text: string): Token[] {
  if (text.length > MAX_TEXT_LENGTH) return [];

  const tokens: Token[] = [];
  for (const { 0: source, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const end = start + source.length;
    const previous = tokens.at(-1);
    const normalized = previous && normalizeWordPair(`${previous.source} ${source}`);
    if (normalized) {
      Object.assign(previous, {
        source: text.slice(previous.start, end),
        normalized,
        end,
      });
    } else {
      tokens.push({ source, normalized: normalizeWord(source), start, end });
    }
  }
  return tokens;
}

/** The normalized token at `index`, or an empty string outside the text. */
export function getWord(tokens: readonly Token[], index: number): string {
  return tokens[index]?.normalized ?? '';
}

export function startsInUpperCase(token: Token | undefined): boolean {
  return /^[A-Z]/.test(token?.source ?? '');
}
