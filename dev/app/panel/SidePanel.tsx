import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { MailboxPanel } from '../account/MailboxPanel';
import { TestStorePanel } from '../account/TestStorePanel';
import { AssistantPanel } from '../assistant/AssistantPanel';
import { NotificationPanel } from '../notification/NotificationPanel';
import { SystemPanel } from '../system/SystemPanel';
import { PanelSection } from './PanelSection';
import { useToolsResource } from './useToolsResource';

function EmulatorStatus(): ReactNode {
  const status = useToolsResource<{ emulators: string }>('/status');
  return (
    <PanelSection title="Emulators">
      <p>{status?.emulators ?? 'The tools server is not running.'}</p>
    </PanelSection>
  );
}

export function SidePanel({ container }: { container: HTMLElement }): ReactNode {
  return createPortal(
    <>
      <EmulatorStatus />
      <AssistantPanel />
      <MailboxPanel />
      <TestStorePanel />
      <NotificationPanel />
      <SystemPanel />
    </>,
    container,
  );
}
