import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { commonStrings } from '../strings/common';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { durations, opacities } from './theme';

export function ThinkingIndicator({ onCancel }: { onCancel: () => void }): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: durations.slow }), -1, true));
  }, [opacity]);

  return (
    <Notice
      message={commonStrings.lisaIsThinking}
      leading={
        <Animated.View style={pulseStyle}>
          <Icon icon={Sparkles} color="accent" />
        </Animated.View>
      }
      action={{ label: commonStrings.cancel, onPress: onCancel }}
    />
  );
}
