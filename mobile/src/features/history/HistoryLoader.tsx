import { useEffect, useState, type ReactNode } from 'react';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { historyStrings } from '../../strings/planner';
import { Notice } from '../../ui/Notice';

/** Loads the archived tasks on mount. It is visible only if that fails. */
export function HistoryLoader(): ReactNode {
  const { records } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) records.loadHistory().catch(() => setHasFailed(true));
  }, [hasFailed, records]);

  if (!hasFailed) return null;
  return (
    <Notice
      message={historyStrings.loadFailed}
      action={{ label: commonStrings.retry, onPress: () => setHasFailed(false) }}
    />
  );
}
