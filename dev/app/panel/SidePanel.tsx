import { RuntimeContext, type Runtime } from '@dayfern/mobile/src/store/runtime';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { AccountPanel } from '../account/AccountPanel';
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

export function SidePanel({
  runtime,
  container,
}: {
  runtime: Runtime;
  container: HTMLElement;
}): ReactNode {
  return createPortal(
    <RuntimeContext value={runtime}>
      <EmulatorStatus />
      <AssistantPanel />
      <AccountPanel />
      <NotificationPanel />
      <SystemPanel />
    </RuntimeContext>,
    container,
  );
}
