import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../store/runtime';
import { exportBackup } from '../../store/transfer/exportBackup';
import { commonStrings } from '../../strings/common';
import { exportStrings } from '../../strings/transfer';
import { FormRow } from '../../ui/FormCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast/toastStore';

export function ExportRow(): ReactNode {
  const runtime = useRuntime();
  // Null while no export runs. It stays 0 for an export that takes only one time slice.
  const [percent, setPercent] = useState<number | null>(null);

  async function startExport(): Promise<void> {
    if (percent !== null) return;
    setPercent(0);
    await exportBackup(runtime, { onProgress: setPercent }).catch(() =>
      showToast(exportStrings.failed, { label: commonStrings.retry, onPress: startExport }),
    );
    setPercent(null);
  }

  return (
    <>
      <FormRow icon={Share} label={exportStrings.title} onPress={startExport} />
      {percent !== null && percent > 0 && (
        <View style={styles.progress}>
          <ProgressBar label={exportStrings.preparing} completedCount={percent} totalCount={100} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
