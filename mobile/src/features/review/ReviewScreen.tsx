// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ReviewScreen(): ReactNode {
  return <Screen title="Review">{null}</Screen>;
}
