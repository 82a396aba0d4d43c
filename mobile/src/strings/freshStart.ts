import { formatTaskCount } from './common';

type MoveCounts = { todayCount: number; laterCount: number; undatedCount: number };

function formatSummary({ todayCount, laterCount, undatedCount }: MoveCounts): string {
  return [
    { count: todayCount, destination: 'today' },
    { count: laterCount, destination: 'soon' },
    { count: undatedCount, destination: 'with no day' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, destination }) => `${count.toLocaleString()} ${destination}`)
    .join(', ');
}

export const freshStartStrings = {
  title: 'Fresh start',
  cardTitle: 'A lighter day?',
  cardMessage: 'Keep a few tasks and let the rest wait.',
  dismissCard: 'Dismiss Fresh start',
  formatSummary,
  explanation: 'Nothing is deleted. A task with no day waits in its list or the Inbox.',
  formatDayLabel: (title: string): string => `Day for ${title}`,
  apply: 'Apply',
  formatApplied: (taskCount: number): string => `${formatTaskCount(taskCount)} moved.`,
};
