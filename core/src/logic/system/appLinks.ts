import type { TaskSource } from '../../domain/task';

const LINK_PREFIX = 'dayfern://';
const LINK_PATTERN = /^dayfern:\/*([^?#]*)(?:\?([^#]*))?/i;
const TASK_PATH_PATTERN = /^task\/([\w-]+)$/i;
const MAX_LINK_LENGTH = 20_000;

const TAB_NAMES = ['Today', 'Inbox', 'Lists', 'Week', 'Lisa'] as const;
const LINK_SOURCES = ['widget', 'shortcut'] as const;

export const TODAY_LINK = `${LINK_PREFIX}today`;
export const WIDGET_CAPTURE_LINK = `${LINK_PREFIX}capture?source=widget`;

export type AppLink =
  | { kind: 'app' }
  | { kind: 'tab'; tab: (typeof TAB_NAMES)[number] }
  | { kind: 'task'; taskId: string; doneToken: string | null }
  | { kind: 'capture'; text: string; source: TaskSource }
  | { kind: 'share' }
  | { kind: 'malformed' };

export function buildTaskLink(taskId: string): string {
  return `${LINK_PREFIX}task/${taskId}`;
}

/** Any app can open a link, so only one that holds this device's `doneToken` completes the task. */
export function buildDoneLink(taskId: string, doneToken: string): string {
  return `${buildTaskLink(taskId)}?doneToken=${doneToken}`;
}

/** Returns null when `query` has an invalid percent-encoding. */
function parseQuery(query: string): Map<string, string> | null {
  try {
    return new Map(
      query.split('&').map((pair) => {
        const [name = '', ...valueParts] = pair.replace(/\+/g, ' ').split('=');
        return [name, decodeURIComponent(valueParts.join('='))];
      }),
    );
  } catch {
    return null;
  }
}

/** A URL of another scheme, or one without a path, only opens the app. */
export function parseAppLink(url: string): AppLink {
  if (url.length > MAX_LINK_LENGTH) return { kind: 'malformed' };

  const [, rawPath = '', query = ''] = LINK_PATTERN.exec(url) ?? [];
  const parameters = parseQuery(query);
  if (!parameters) return { kind: 'malformed' };

  const path = rawPath.replace(/\/$/, '');
  const taskId = TASK_PATH_PATTERN.exec(path)?.[1];
  if (taskId) return { kind: 'task', taskId, doneToken: parameters.get('doneToken') ?? null };

  const route = path.toLowerCase();
  if (route === '') return { kind: 'app' };
  // expo-sharing opens this route after it has stored a share.
  if (route === 'expo-sharing') return { kind: 'share' };
  if (route === 'capture') {
    const source = LINK_SOURCES.find((name) => name === parameters.get('source')) ?? 'typed';
    return { kind: 'capture', text: parameters.get('text') ?? '', source };
  }

  const tab = TAB_NAMES.find((name) => name.toLowerCase() === route);
  return tab ? { kind: 'tab', tab } : { kind: 'malformed' };
}
