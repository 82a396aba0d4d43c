import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from './palette';
import { createThemedStyles, typography, useColors } from './theme';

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
  const styles = useStyles();
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const useStyles = createThemedStyles(() => ({ ...typography, centered: { textAlign: 'center' } }));
