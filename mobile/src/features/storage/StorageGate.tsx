// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';
import { useRecords } from '../../store/hooks';

export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  return useRecords((state) => state.loadStatus) === 'ready' ? children : null;
}
