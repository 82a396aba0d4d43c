import type { Tone } from '@dayfern/core/domain/settings';

export type ChatPhrases = {
  startWith(titles: string): string;
  continueWith(titles: string): string;
  postpone(titles: string): string;
  offerFirstStep(subject: string): string;
  emptyDay: string;
  nothingCanWait: string;
  taskOffer: string;
  alreadyListed: string;
  memoryOffer: string;
  memoryKnown: string;
  memoryOff: string;
  help: string;
};

export const CHAT_PHRASES: Record<Tone, ChatPhrases> = {
  gentle: {
    startWith: (titles) => `You could begin with ${titles}.`,
    continueWith: (titles) => `After that, ${titles}, at your own pace.`,
    postpone: (titles) => `${titles} can wait, if you would like a lighter day.`,
    offerFirstStep: (subject) => `${subject} sounds heavy. Would a small first step help?`,
    emptyDay: 'Nothing is planned for today. One small thing would be plenty.',
    nothingCanWait: 'What is here belongs to today, and one thing at a time is enough.',
    taskOffer: 'Here is what I heard. Add whatever feels right.',
    alreadyListed: 'That is already on your list, so you can put it out of mind.',
    memoryOffer: 'That is good to know. Would you like me to remember it?',
    memoryKnown: 'Yes, I remember that.',
    memoryOff: 'That is good to know. Memory is not on, so I will not keep it.',
    help: 'I am here. Tell me something you need to do, or ask me to plan your day.',
  },
  direct: {
    startWith: (titles) => `Start with ${titles}.`,
    continueWith: (titles) => `Then ${titles}.`,
    postpone: (titles) => `${titles} can wait.`,
    offerFirstStep: (subject) => `${subject} needs only a small first step.`,
    emptyDay: 'Nothing is planned for today.',
    nothingCanWait: 'What is here belongs to today.',
    taskOffer: 'Add what you want to keep.',
    alreadyListed: 'That is already on your list.',
    memoryOffer: 'Shall I remember that?',
    memoryKnown: 'I remember that.',
    memoryOff: 'Understood. Memory is not on, so I will not keep it.',
    help: 'Tell me a task, or ask me to plan your day.',
  },
  playful: {
    startWith: (titles) => `${titles} has volunteered to go first.`,
    continueWith: (titles) => `Waiting in the wings: ${titles}.`,
    postpone: (titles) => `${titles} can wait, and will not even sulk.`,
    offerFirstStep: (subject) => `${subject} is mostly bark. Shall we sneak up on it?`,
    emptyDay: 'Today is a blank page, and it rather suits you.',
    nothingCanWait: 'Everything here has a ticket for today. One at a time, though.',
    taskOffer: 'Caught before it flew off. Add what you like.',
    alreadyListed: 'Your list got there first.',
    memoryOffer: 'A useful clue. Shall I remember it?',
    memoryKnown: 'That one is already tucked away.',
    memoryOff: 'A useful clue, but memory is not on, so I will let it drift by.',
    help: 'All ears. Toss me a task, or ask me to plan your day.',
  },
};
