import type { ReactNode } from 'react';
import type { AssistantStatus } from '../../assistant/assistantStatus';
import { PanelSection } from '../panel/PanelSection';
import { useToolsResource } from '../panel/useToolsResource';

export function AssistantPanel(): ReactNode {
  const status = useToolsResource<AssistantStatus>('/assistant');
  if (!status) return null;
  return (
    <PanelSection title="Assistant">
      <p>{status.assistant}</p>
      <p>{status.speech}</p>
    </PanelSection>
  );
}
