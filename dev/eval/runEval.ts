import { parseArgs } from 'node:util';
import { getAssistantStatus } from '../assistant/assistantStatus';
import { createConfiguredAssistant } from '../assistant/createConfiguredAssistant';
import { CHAT_CASES } from './cases/chatCases';
import { HOSTILE_CASES } from './cases/hostileCases';
import { NO_TASK_CASES } from './cases/noTaskCases';
import { RAMBLE_CASES } from './cases/rambleCases';
import { SCREENSHOT_CASES } from './cases/screenshotCases';
import type { EvalCase } from './evalCase';
import { runCase, type CaseResult } from './runCase';
import { scoreCandidates, type Score } from './scoreCandidates';

const CASES_BY_GROUP = {
  Rambles: RAMBLE_CASES,
  Screenshots: SCREENSHOT_CASES,
  Chat: CHAT_CASES,
  'Nothing to do': NO_TASK_CASES,
  'Hostile text': HOSTILE_CASES,
};

type ScoredResult = CaseResult & Score;

const { values: flags } = parseArgs({ options: { verbose: { type: 'boolean' } } });
const assistant = createConfiguredAssistant();

async function scoreCases(evalCases: readonly EvalCase[]): Promise<ScoredResult[]> {
  const results: ScoredResult[] = [];
  for (const evalCase of evalCases) {
    const result = await runCase(assistant, evalCase);
    const score = scoreCandidates(result.candidates, evalCase.expected);
    const hasMistake = score.correctDateCount < score.expectedCount || score.inventedCount > 0;
    if (result.errorMessage) console.error(result.errorMessage);
    if (flags.verbose && hasMistake) console.dir({ ...evalCase, ...result }, { depth: null });
    results.push({ ...result, ...score });
  }
  return results;
}

function summarizeResults(results: readonly ScoredResult[]): object {
  function sumField(field: keyof Score): number {
    return results.reduce((total, result) => total + result[field], 0);
  }
  return {
    Cases: results.length,
    'Tasks found': `${sumField('foundCount')} of ${sumField('expectedCount')}`,
    'Tasks invented': sumField('inventedCount'),
    'Dates right': `${sumField('correctDateCount')} of ${sumField('foundCount')}`,
    'Failed requests': results.filter((result) => result.errorMessage).length,
  };
}

console.log(getAssistantStatus(process.env).assistant);
const allResults: ScoredResult[] = [];
const summaries: Record<string, object> = {};
for (const [groupName, evalCases] of Object.entries(CASES_BY_GROUP)) {
  const results = await scoreCases(evalCases);
  summaries[groupName] = summarizeResults(results);
  allResults.push(...results);
}
console.table({ ...summaries, All: summarizeResults(allResults) });
