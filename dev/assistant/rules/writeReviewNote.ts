import type { Tone } from '@dayfern/core/domain/settings';
import type { JobContext, ReviewInput } from '@dayfern/functions/src/companion/assistant';
import { formatTitles } from './phrasing';

type ReviewPhrases = {
  describeQuietPeriod(period: string): string;
  describeCompleted(titles: string): string;
  describeMoved(titles: string): string;
  describeOpen(titles: string): string;
};

const REVIEW_PHRASES: Record<Tone, ReviewPhrases> = {
  gentle: {
    describeQuietPeriod: (period) => `It was a quiet ${period} on the list, and that is fine.`,
    describeCompleted: (titles) => `You took care of ${titles}.`,
    describeMoved: (titles) => `You made room by moving ${titles}.`,
    describeOpen: (titles) => `${titles} can wait until you are ready.`,
  },
  direct: {
    describeQuietPeriod: (period) => `A quiet ${period} on the list.`,
    describeCompleted: (titles) => `You finished ${titles}.`,
    describeMoved: (titles) => `You moved ${titles}.`,
    describeOpen: (titles) => `That leaves ${titles}.`,
  },
  playful: {
    describeQuietPeriod: (period) => `The list had a restful ${period}. Even ferns take those.`,
    describeCompleted: (titles) => `You waved goodbye to ${titles}.`,
    describeMoved: (titles) => `${titles} went on a short holiday.`,
    describeOpen: (titles) => `${titles} will keep, like good biscuits.`,
  },
};

export function writeReviewNote(input: ReviewInput, { tone }: JobContext): string {
  const { kind, completedTasks, movedTasks, openTasks } = input;
  const phrases = REVIEW_PHRASES[tone];
  const sentences = [
    completedTasks.length > 0
      ? phrases.describeCompleted(formatTitles(completedTasks))
      : phrases.describeQuietPeriod(kind === 'weekly' ? 'week' : 'day'),
  ];
  if (movedTasks.length > 0) sentences.push(phrases.describeMoved(formatTitles(movedTasks)));
  if (openTasks.length > 0) sentences.push(phrases.describeOpen(formatTitles(openTasks)));
  return sentences.join(' ');
}
