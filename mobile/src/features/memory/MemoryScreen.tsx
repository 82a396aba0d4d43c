// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function MemoryScreen(): ReactNode {
  return <Screen title="Memory">{null}</Screen>;
}
