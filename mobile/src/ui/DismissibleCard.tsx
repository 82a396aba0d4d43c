import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { PillRow } from './Pill';
import { Text } from './Text';
import { sizes, spacing } from './theme';

type Props = {
  title: string;
  dismissLabel: string;
  onDismiss: () => void;
  /** Pills. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The soft card at the top of Today. */
export function DismissibleCard({
  title,
  dismissLabel,
  onDismiss,
  actions,
  children,
}: Props): ReactNode {
  return (
    <Card isSoft style={styles.card}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
      {actions ? (
        <View style={styles.actions}>
          <PillRow>{actions}</PillRow>
        </View>
      ) : null}
      <View style={styles.dismissButton}>
        <IconButton icon={X} label={dismissLabel} onPress={onDismiss} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  title: { marginEnd: sizes.touchTarget - spacing.lg },
  // A pill's touch target already extends below it.
  actions: { marginBottom: -spacing.xs },
  dismissButton: { position: 'absolute', top: spacing.xxs, end: spacing.xxs },
});
