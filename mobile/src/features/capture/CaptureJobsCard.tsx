// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';

export function CaptureJobsCard(): ReactNode {
  return null;
}
