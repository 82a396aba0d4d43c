// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';

export function StorageNotice(): ReactNode {
  return null;
}
