import type { Task } from '../../domain/task';
import { normalizeSearchText } from './normalizeSearchText';

const WHITESPACE = /\s+/;
const EXCERPT_WORDS_BEFORE_MATCH = 2;
const EXCERPT_WORD_COUNT = 20;

// Keyed by task array, which an edit replaces. A lookup per task would dominate a long scan.
const searchTextsCache = new WeakMap<readonly Task[], string[]>();

function listDetailTexts(task: Task): string[] {
  return [task.notes, ...task.steps.map((step) => step.title)];
}

function buildSearchText(task: Task): string {
  return normalizeSearchText([task.title, ...listDetailTexts(task)].join('\n'));
}

/** The search texts of a prefix of `tasks`, in the same order. Callers append to it. */
function getSearchTexts(tasks: readonly Task[]): string[] {
  const texts = searchTextsCache.get(tasks) ?? [];
  searchTextsCache.set(tasks, texts);
  return texts;
}

/** Caches the text of up to `batchSize` more of `tasks`. Returns false if none was left. */
export function cacheSearchTextBatch(tasks: readonly Task[], batchSize: number): boolean {
  const texts = getSearchTexts(tasks);
  const batch = tasks.slice(texts.length, texts.length + batchSize);
  texts.push(...batch.map(buildSearchText));
  return batch.length > 0;
}

function parseQuery(query: string): string[] {
  return normalizeSearchText(query)
    .split(WHITESPACE)
    .filter((term) => term !== '');
}

function includesAllTerms(text: string, terms: readonly string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/** The first `limit` of `tasks` that contain every word of `query`. A blank query matches none. */
export function searchTasks(tasks: readonly Task[], query: string, limit: number): Task[] {
  const [firstTerm, ...otherTerms] = parseQuery(query);
  if (firstTerm === undefined) return [];

  const texts = getSearchTexts(tasks);
  const matches: Task[] = [];
  // Most tasks fail on the first term, and this loop allocates nothing for them.
  for (let index = 0; matches.length < limit; index += 1) {
    const task = tasks[index];
    if (!task) break;
    const text = (texts[index] ??= buildSearchText(task));
    if (text.includes(firstTerm) && includesAllTerms(text, otherTerms)) matches.push(task);
  }
  return matches;
}

/** The words of the notes or step that match `query`, or undefined if the title alone matches. */
export function findMatchExcerpt(task: Task, query: string): string | undefined {
  const title = normalizeSearchText(task.title);
  const missingTerm = parseQuery(query).find((term) => !title.includes(term));
  if (missingTerm === undefined) return undefined;

  for (const text of listDetailTexts(task)) {
    const words = text.trim().split(WHITESPACE);
    const matchIndex = words.findIndex((word) => normalizeSearchText(word).includes(missingTerm));
    if (matchIndex === -1) continue;

    const startIndex = Math.max(0, matchIndex - EXCERPT_WORDS_BEFORE_MATCH);
    const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(' ');
    return startIndex > 0 ? `…${excerpt}` : excerpt;
  }
  return undefined;
}
