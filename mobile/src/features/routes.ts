import type { ReviewKind } from '@dayfern/core/domain/review';
import type { DayString } from '@dayfern/core/domain/time';
import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Today: undefined;
  Inbox: undefined;
  Lists: undefined;
  Week: undefined;
  Lisa: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  ListDetail: { listId: string };
  Later: undefined;
  Done: undefined;
  RecentlyDeleted: undefined;
  Search: undefined;
  Reviews: undefined;
  Review: { kind: ReviewKind; periodStart: DayString };
  Settings: undefined;
  Memory: undefined;
  Privacy: undefined;
};

/** Sheets and system entry points are outside the navigator, so they navigate through this. */
export const navigationRef = createNavigationContainerRef<StackParams>();

export function openTab(screen: keyof TabParams): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}
