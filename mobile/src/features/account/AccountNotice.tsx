// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';

export function AccountNotice(): ReactNode {
  return null;
}
