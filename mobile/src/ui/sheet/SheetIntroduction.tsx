import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { spacing } from '../theme';

/** The text under a sheet's title. */
export function SheetIntroduction({ text }: { text: string }): ReactNode {
  return (
    <Text color="muted" isCentered style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingBottom: spacing.sm } });
