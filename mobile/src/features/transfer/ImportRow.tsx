// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';

export function ImportRow(): ReactNode {
  return null;
}
