// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ListsScreen(): ReactNode {
  return (
    <Screen isTab title="Lists">
      {null}
    </Screen>
  );
}
