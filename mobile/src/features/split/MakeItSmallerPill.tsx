// TODO: scaffold, replaced by the feature's implementation.
import type { ReactNode } from 'react';

export function MakeItSmallerPill(_props: {
  task: { title: string; notes: string; dueDate: string | null; dueTime: string | null };
  onAccept: (stepTitles: string[]) => void;
}): ReactNode {
  return null;
}
