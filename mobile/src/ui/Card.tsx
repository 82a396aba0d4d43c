import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from './theme';

type Props = ViewProps & { isSoft?: boolean; isPadded?: boolean };

export function Card({ isSoft, isPadded = true, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, isSoft && styles.soft, isPadded && styles.padded, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  soft: { borderColor: colors.softFill, backgroundColor: colors.softFill },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
