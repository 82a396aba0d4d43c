import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';
import type { ColorName } from './palette';
import { useColors } from './theme';

/** Still under Reduce Motion. Reanimated's hook for that setting would enlarge the start-up bundle. */
export function Spinner({ color }: { color: ColorName }): ReactNode {
  const colors = useColors();
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced), []);

  return (
    <ActivityIndicator
      aria-hidden
      animating={!isMotionReduced}
      hidesWhenStopped={false}
      color={colors[color]}
    />
  );
}
