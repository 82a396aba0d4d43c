import type { ReactNode } from 'react';
import { MailboxPanel } from './MailboxPanel';
import { TestStorePanel } from './TestStorePanel';

export function AccountPanel(): ReactNode {
  return (
    <>
      <MailboxPanel />
      <TestStorePanel />
    </>
  );
}
