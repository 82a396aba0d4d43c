import type { SharedTask } from '@dayfern/core/ports/companion';
import type { JobContext } from '@dayfern/functions/src/companion/assistant';
import { extractTasks } from './extractTasks';

type StepTemplate = { titlePattern: RegExp; listSteps(subject: string): string[] };

const STEP_TEMPLATES: StepTemplate[] = [
  {
    titlePattern: /^(?:call|phone|ring) (.+)/i,
    listSteps: (subject) => ['Find the number', 'Note what to say', `Make the call to ${subject}`],
  },
  {
    titlePattern: /^(?:write|draft|prepare|send|finish|submit) (.+)/i,
    listSteps: (subject) => [
      `Jot down the main points for ${subject}`,
      'Write a rough first version',
      'Read it through once',
    ],
  },
  {
    titlePattern: /^(?:clean|tidy|clear|sort|organi[sz]e)(?: up| out)? (.+)/i,
    listSteps: (subject) => [
      `Choose one corner of ${subject}`,
      'Take out what does not belong',
      'Put the rest in its place',
    ],
  },
  {
    titlePattern: /^(?:plan|book|arrange|buy|order|choose|find) (.+)/i,
    listSteps: (subject) => [
      `Note what matters most for ${subject}`,
      'Look at two or three options',
      'Choose one',
    ],
  },
  {
    titlePattern: /^(?:pay|file|renew|apply for|fill (?:in|out)) (.+)/i,
    listSteps: (subject) => [
      `Gather the papers for ${subject}`,
      'Fill in the details',
      'Send it and keep the confirmation',
    ],
  },
];

/** Prefers the actions that the task's own notes or title list. */
export function splitTask({ title, notes }: SharedTask, context: JobContext): string[] {
  for (const text of [notes, title]) {
    const actions = extractTasks(text, 'document', context);
    if (actions.length > 1) return actions.map((action) => action.title);
  }
  for (const { titlePattern, listSteps } of STEP_TEMPLATES) {
    const subject = titlePattern.exec(title)?.[1];
    if (subject) return listSteps(subject);
  }
  return [
    `Gather what you need for “${title}”`,
    'Spend five minutes on the easiest part',
    'Note what comes next',
  ];
}
