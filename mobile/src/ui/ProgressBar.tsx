import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from './theme';

type Props = { label: string; completedCount: number; totalCount: number };

export function ProgressBar({ label, completedCount, totalCount }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.min(100, (100 * completedCount) / Math.max(1, totalCount));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.line },
  fill: { height: sizes.dot, borderRadius: radii.full, backgroundColor: colors.accent },
}));
