import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { Notice } from '../../ui/Notice';
import { ThinkingIndicator } from '../../ui/ThinkingIndicator';
import type { RequestHandle } from './useCompanionRequest';

/** Visible only while `request` is thinking or has failed. */
export function RequestStatus({ request }: { request: RequestHandle<unknown> }): ReactNode {
  if (request.status === 'thinking') return <ThinkingIndicator onCancel={request.cancel} />;
  if (request.status !== 'failed') return null;
  return (
    <Notice
      message={request.errorMessage}
      action={{ label: commonStrings.retry, onPress: request.start }}
    />
  );
}
