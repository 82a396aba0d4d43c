// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function LaterScreen(): ReactNode {
  return <Screen title="Later">{null}</Screen>;
}
