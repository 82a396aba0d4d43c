// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function RecentlyDeletedScreen(): ReactNode {
  return <Screen title="RecentlyDeleted">{null}</Screen>;
}
