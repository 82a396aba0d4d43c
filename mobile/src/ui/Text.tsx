import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from './palette';
import { createThemedStyles, typography } from './theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'ink',
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
