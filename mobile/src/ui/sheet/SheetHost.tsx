import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durations, spacing } from '../theme';
import {
  cancelTopSheet,
  getSheetTitleId,
  handleScrimPress,
  SheetIdContext,
  useSheetStore,
} from './sheetStore';

/** A sibling of the panel: a Pressable around it would hide the panel's controls from VoiceOver. */
function Scrim({ isVisible }: { isVisible: boolean }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: durations.fast }));
  }, [isVisible, opacity]);

  return (
    <Animated.View
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleScrimPress}
      style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}
    />
  );
}

/** All sheets share one Modal, because iOS cannot present a modal while it dismisses another. */
export function SheetHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entries = useSheetStore((state) => state.entries);
  const topEntry = entries.at(-1);
  const hasSheets = topEntry !== undefined;
  // Keeps the Modal mounted when a sheet opens in response to the previous one's result.
  const hadSheets = useDeferredValue(hasSheets);
  if (!hasSheets && !hadSheets) return null;

  return (
    <Modal
      transparent
      aria-labelledby={topEntry && getSheetTitleId(topEntry.id)}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancelTopSheet}
    >
      <GestureHandlerRootView style={styles.root}>
        <Scrim isVisible={entries.some((entry) => entry.phase !== 'closing')} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.layer, { paddingTop: insets.top + spacing.xl }]}
        >
          {entries.map((entry, index) => (
            <View
              key={entry.id}
              style={[styles.layer, index < entries.length - 1 && styles.covered]}
            >
              <SheetIdContext value={entry.id}>{entry.element}</SheetIdContext>
            </View>
          ))}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  covered: { display: 'none' },
}));
