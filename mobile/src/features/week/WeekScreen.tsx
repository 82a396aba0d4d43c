// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function WeekScreen(): ReactNode {
  return (
    <Screen isTab title="Week">
      {null}
    </Screen>
  );
}
