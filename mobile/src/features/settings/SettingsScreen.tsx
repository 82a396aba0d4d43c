// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function SettingsScreen(): ReactNode {
  return <Screen title="Settings">{null}</Screen>;
}
