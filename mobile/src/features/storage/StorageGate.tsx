import type { ReactNode } from 'react';
import { useRecords } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { storageStrings } from '../../strings/storage';
import { EmptyState } from '../../ui/EmptyState';

/** Renders `children` only once the records are loaded, so no edit can overwrite unread data. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { records } = useRuntime();
  const loadStatus = useRecords((state) => state.loadStatus);

  switch (loadStatus) {
    case 'ready':
      return children;
    case 'loading':
      return null;
    case 'newerFormat':
      return <EmptyState message={storageStrings.newerFormat} />;
    case 'readFailed':
      return (
        <EmptyState
          message={storageStrings.readFailed}
          action={{ label: commonStrings.retry, onPress: () => void records.load() }}
        />
      );
  }
}
