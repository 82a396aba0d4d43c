import { SEPARATORS } from './contextWords';
import { DAY_RULES } from './dayRules';
import {
  compileTokenPattern,
  type ParseContext,
  type PhraseRule,
  type PhraseValue,
  type ScheduleField,
} from './phraseRule';
import { REPEAT_RULES } from './repeatRules';
import { TIME_RULES } from './timeRules';
import type { Token } from './tokenizeText';
import { WEEKDAY } from './vocabulary';

/** Covers the tokens from `startIndex` up to but excluding `endIndex`. */
export type Phrase = {
  field: ScheduleField;
  value: PhraseValue | null;
  /** The confidence of the rule alone. */
  confidence: number;
  /** True if a word such as "on" or "by" introduces the phrase, or a weekday its date. */
  hasPrefix: boolean;
  startIndex: number;
  endIndex: number;
};

type Grammar = { field: ScheduleField; prefix: RegExp; rules: PhraseRule[] };
type RuleMatch = { field: ScheduleField; rule: PhraseRule; match: RegExpExecArray; end: number };

const DUE = '(?:is |are )?due(?: date)?(?: :)?';
const END_OF_DAY = `(?:by )?(?:eod|cob|end of (?:the )?day|close of business)(?= (?:on|today|tomorrow|next|${WEEKDAY})\\b)`;

// In "turn the heating on tomorrow", "on" belongs to the title.
const ON = 'on(?! (?:today|tomorrow|tonight|in|every|each|daily)\\b)';

const GRAMMARS: Grammar[] = [
  {
    field: 'repeat',
    prefix: compileTokenPattern(`${DUE}(?: on)?|${ON}|by|repeat(?:s|ing)?`),
    rules: REPEAT_RULES,
  },
  {
    field: 'dueDate',
    prefix: compileTokenPattern(
      `(?:${DUE}|starting|starts|beginning|1st thing|sometime|early(?= next)|${END_OF_DAY})(?: on| by| from)?|on or (?:before|by)|${ON}|by|before|from|no later than`,
    ),
    rules: DAY_RULES,
  },
  {
    field: 'dueTime',
    prefix: compileTokenPattern(
      `(?:${DUE} )?(?:at|by)(?: around| about)?|${DUE}|around|before|from|starting at|no later than`,
    ),
    rules: TIME_RULES,
  },
];

const SUFFIX = compileTokenPattern(' (?:at the latest|1st thing|eod|cob)');
const WEEKDAY_BEFORE_DATE = new RegExp(`^${WEEKDAY} .*\\d`);

function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function findLongestMatch(text: string, offset: number): RuleMatch | undefined {
  let longest: RuleMatch | undefined;
  for (const { field, prefix, rules } of GRAMMARS) {
    const prefixText = matchAt(prefix, text, offset)?.[0];
    for (const start of prefixText ? [offset, offset + prefixText.length + 1] : [offset]) {
      for (const rule of rules) {
        const match = matchAt(rule.pattern, text, start);
        if (!match) continue;
        const end = start + match[0].length;
        if (!longest || end > longest.end) longest = { field, rule, match, end };
      }
    }
  }
  return longest;
}

/** Every run of tokens that has the form of a day, a time or a repeat, whatever its context. */
export function findPhrases(tokens: readonly Token[], context: ParseContext): Phrase[] {
  const text = tokens.map((token) => token.normalized).join(' ');
  const phrases: Phrase[] = [];
  let nextOffset = 0;
  for (const [index, token] of tokens.entries()) {
    const offset = nextOffset;
    nextOffset += token.normalized.length + 1;
    if (index < (phrases.at(-1)?.endIndex ?? 0)) continue;

    const longest = findLongestMatch(text, offset);
    if (!longest) continue;
    const { field, rule, match } = longest;
    const end = longest.end + (matchAt(SUFFIX, text, longest.end)?.[0].length ?? 0);
    phrases.push({
      field,
      value: rule.resolveValue(match.slice(1), context),
      confidence: rule.confidence,
      hasPrefix: match.index > offset || WEEKDAY_BEFORE_DATE.test(match[0]),
      startIndex: index,
      endIndex: index + text.slice(offset, end).split(' ').length,
    });
  }
  return phrases;
}

export function hasWordOutsidePhrases(
  tokens: readonly Token[],
  phrases: readonly Phrase[],
): boolean {
  return tokens.some(
    (token, index) =>
      !SEPARATORS.has(token.normalized) &&
      phrases.every(({ startIndex, endIndex }) => index < startIndex || index >= endIndex),
  );
}
