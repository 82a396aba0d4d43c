import type { FreshStartMove } from '@dayfern/core/logic/freshStart/freshStart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../store/hooks';
import { freshStartStrings } from '../../strings/freshStart';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function FreshStartSummary({ moves }: { moves: readonly FreshStartMove[] }): ReactNode {
  const today = useToday();
  const todayCount = moves.filter((move) => move.dueDate === today).length;
  const undatedCount = moves.filter((move) => move.dueDate === null).length;
  const laterCount = moves.length - todayCount - undatedCount;
  return (
    <Card isSoft style={styles.card}>
      <Text variant="action">
        {freshStartStrings.formatSummary({ todayCount, laterCount, undatedCount })}
      </Text>
      <Text>{freshStartStrings.explanation}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, marginBottom: spacing.md } });
