import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { storageStrings } from '../../strings/storage';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast/toastStore';

export function StorageNotice(): ReactNode {
  const { database } = useRuntime();
  const { hasFailedWrite, hasDamagedValue, hasNewerFormat } = useStore(
    database.health,
    useShallow((health) => health),
  );

  // The notice can be scrolled out of view, or covered by another screen.
  useEffect(() => {
    if (hasFailedWrite) showToast(storageStrings.writeFailedToast);
  }, [hasFailedWrite]);

  function retryWrites(): void {
    database.flush().catch((error: unknown) => console.warn('The retried write failed', error));
  }

  function dismissNotice(): void {
    database.health.setState({ hasDamagedValue: false, hasNewerFormat: false });
  }

  if (hasFailedWrite) {
    return (
      <Notice
        message={storageStrings.writeFailed}
        action={{ label: commonStrings.retry, onPress: retryWrites }}
      />
    );
  }
  if (!hasDamagedValue && !hasNewerFormat) return null;
  return (
    <Notice
      message={hasDamagedValue ? storageStrings.damagedValue : storageStrings.newerFormat}
      action={{ label: commonStrings.dismiss, onPress: dismissNotice }}
    />
  );
}
