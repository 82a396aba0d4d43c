// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ReviewsScreen(): ReactNode {
  return <Screen title="Reviews">{null}</Screen>;
}
