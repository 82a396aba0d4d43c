import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { PillRow } from './Pill';
import { Text } from './Text';
import { spacing } from './theme';

type Props = {
  kindLabel: string;
  title: string;
  detail?: string;
  /** Pills. */
  children: ReactNode;
};

export function ProposalCard({ kindLabel, title, detail, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="sectionLabel" color="muted">
        {kindLabel}
      </Text>
      <Text variant="task">{title}</Text>
      {detail !== undefined && (
        <Text variant="meta" color="muted">
          {detail}
        </Text>
      )}
      <PillRow>{children}</PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs, paddingBottom: spacing.sm } });
