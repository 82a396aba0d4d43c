// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function InboxScreen(): ReactNode {
  return (
    <Screen isTab title="Inbox">
      {null}
    </Screen>
  );
}
