import { formatTaskCount } from './common';

export const orderStrings = {
  suggest: 'Suggest order',
  title: 'Lisa suggests',
  apply: 'Apply',
  keepMine: 'Keep mine',
  applied: 'Today has a new order.',
  defaultReason: 'Here is another way through the day.',
  unchanged: 'Lisa would keep your order as it is.',
  formatMove: (indexChange: number): string =>
    `${indexChange < 0 ? 'Up' : 'Down'} ${Math.abs(indexChange)}`,
  formatRemaining: (taskCount: number): string =>
    `Then ${formatTaskCount(taskCount)} in your own order.`,
};
