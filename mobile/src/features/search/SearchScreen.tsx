// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function SearchScreen(): ReactNode {
  return <Screen title="Search">{null}</Screen>;
}
