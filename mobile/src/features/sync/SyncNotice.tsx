import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../store/runtime';
import { getSyncEngine } from '../../store/sync/syncEngine';
import { commonStrings } from '../../strings/common';
import { syncStrings } from '../../strings/sync';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { describeSyncProblem } from './describeSyncProblem';

export function SyncNotice(): ReactNode {
  const engine = getSyncEngine(useRuntime());
  const progress = useStore(engine.state, (state) => state.progress);
  const problem = useStore(engine.state, describeSyncProblem);

  if (progress) {
    return (
      <Card isSoft style={styles.progressCard}>
        <View>
          <Text>{syncStrings.syncing}</Text>
          <Text variant="meta" color="muted">
            {syncStrings.syncingHint}
          </Text>
        </View>
        <ProgressBar label={syncStrings.syncing} {...progress} />
      </Card>
    );
  }
  if (problem === undefined) return null;
  return (
    <Notice
      icon={CloudOff}
      message={problem}
      action={{ label: commonStrings.retry, onPress: () => void engine.pushNow() }}
    />
  );
}

const styles = StyleSheet.create({ progressCard: { gap: spacing.sm } });
