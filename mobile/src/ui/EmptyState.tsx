import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Button';
import { FernDrawing } from './FernDrawing';
import { Pill } from './Pill';
import { Text } from './Text';
import { sizes, spacing, useColors } from './theme';

export function EmptyState({ message, action }: { message: string; action?: Action }): ReactNode {
  return (
    <View style={styles.container}>
      <FernDrawing size={sizes.illustration} color={useColors().controlRing} />
      <Text color="muted" isCentered>
        {message}
      </Text>
      {action && <Pill {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
