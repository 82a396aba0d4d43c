// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function DoneScreen(): ReactNode {
  return <Screen title="Done">{null}</Screen>;
}
