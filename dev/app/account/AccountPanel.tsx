import type { ReactNode } from 'react';
import { TestStorePanel } from './TestStorePanel';

export function AccountPanel(): ReactNode {
  return <TestStorePanel />;
}
