// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';

export function DeleteAccountButton(): ReactNode {
  return null;
}
