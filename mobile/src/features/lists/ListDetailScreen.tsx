// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ListDetailScreen(): ReactNode {
  return <Screen title="ListDetail">{null}</Screen>;
}
