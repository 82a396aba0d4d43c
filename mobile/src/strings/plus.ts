import { FREE_LIMITS, PLUS_LIMITS } from '@dayfern/core/domain/planLimits';
import { CallError } from '@dayfern/core/ports/callable';

const freeUses = FREE_LIMITS.dailyUses;
const plusUses = PLUS_LIMITS.dailyUses;

export const plusStrings = {
  title: 'Dayfern Plus',
  introduction: 'Planning your day is always free. With Plus, Lisa can help in more ways.',
  reasons: {
    voice: `You have used today’s ${freeUses.voice} voice captures. They return at midnight.`,
    order: `You have used today’s ${freeUses.order} order suggestions. They return at midnight.`,
    chat: `You have used today’s ${freeUses.chat} messages. They return at midnight.`,
    eveningReview: 'You have used today’s free evening note. It returns at midnight.',
    image: 'Finding tasks in an image is part of Plus.',
    weeklyReview: 'The weekly review is part of Plus.',
    memory: 'Lisa’s memory is part of Plus.',
  },
  benefits: {
    image: 'Tasks from screenshots',
    voice: 'Voice notes up to five minutes',
    memory: 'A Lisa who remembers',
    weeklyReview: 'Weekly reviews',
    limits: 'Far higher daily limits',
  },
  monthly: 'Monthly',
  formatPrice: (price: string) => `${price} a month`,
  loadingPrice: 'Asking the store',
  priceFailed: 'The store did not answer.',
  buy: 'Buy',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  restoring: 'Checking',
  freePlan: 'Free plan',
  active: 'Active',
  formatActiveUntil: (day: string) => `You have Plus. It is paid until ${day}.`,
  renewal: 'Renews until you cancel in the store.',
  terms: 'Terms',
  privacy: 'Privacy',
  unavailable: 'Purchases are not available in this build.',
  outcomes: {
    active: 'Dayfern Plus is active.',
    inactive: 'The store has no active Plus subscription for you.',
    cancelled: 'Nothing was bought.',
    pending: 'The store is waiting for approval. Plus starts once the payment goes through.',
    unconfirmed: 'Your purchase is safe. Plus starts as soon as Dayfern can confirm it.',
  },
};

export function describePurchaseError(error: unknown): string {
  if (!(error instanceof CallError)) return 'The store could not finish that. Please try again.';
  return error.code === 'invalidReceipt'
    ? 'The store’s receipt could not be confirmed. If you were charged, the store can refund you.'
    : 'Dayfern could not check your purchase just now. Nothing was lost, so please try again.';
}

export const plusTerms = [
  {
    title: 'The plan',
    text: 'Dayfern Plus is a monthly subscription. The store charges the price shown when you confirm, and again each month until you cancel.',
  },
  {
    title: 'Cancelling and refunds',
    text: 'Cancel under Subscriptions in the App Store or Google Play, at least a day before it renews. Plus lasts to the end of the month you paid for. Deleting the app or your account does not cancel it. The store handles refunds.',
  },
  {
    title: 'Daily limits',
    text: `Each day Plus includes up to ${plusUses.voice} voice captures, ${plusUses.image} images, ${plusUses.order} order suggestions, ${plusUses.chat} messages, ${plusUses.eveningReview} evening notes and ${plusUses.weeklyReview} weekly notes. Lisa is an AI and can be wrong, so check what she suggests.`,
  },
  {
    title: 'Your account',
    text: 'A subscription belongs to one Dayfern account at a time, and Restore moves it to the one you are using. When Plus ends, the free limits return and everything you saved stays.',
  },
];
