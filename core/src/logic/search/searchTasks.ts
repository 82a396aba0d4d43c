import type { Task } from '../../domain/task';
import { normalizeSearchText } from './normalizeSearchText';

const WHITESPACE = /\s+/;
const EXCERPT_WORDS_BEFORE_MATCH = 2;
const EXCERPT_WORD_COUNT = 20;

// An edit replaces the task object, so an entry is never stale.
const searchTextCache = new WeakMap<Task, string>();

function listDetailTexts(task: Task): string[] {
  return [task.notes, ...task.steps.map((step) => step.title)];
}

/** The normalized title, notes and steps of `task`, computed once per task object. */
export function getSearchText(task: Task): string {
  let text = searchTextCache.get(task);
  if (text === undefined) {
    text = normalizeSearchText([task.title, ...listDetailTexts(task)].join('\n'));
    searchTextCache.set(task, text);
  }
  return text;
}

function parseQuery(query: string): string[] {
  return normalizeSearchText(query)
    .split(WHITESPACE)
    .filter((term) => term !== '');
}

/** The first `limit` of `tasks` that contain every word of `query`. A blank query matches none. */
export function searchTasks(tasks: readonly Task[], query: string, limit: number): Task[] {
  const terms = parseQuery(query);
  if (terms.length === 0) return [];

  const matches: Task[] = [];
  for (const task of tasks) {
    if (matches.length >= limit) break;
    const text = getSearchText(task);
    if (terms.every((term) => text.includes(term))) matches.push(task);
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
