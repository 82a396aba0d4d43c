import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durations, spacing } from '../theme';
import { cancelTopSheet, SheetIdContext, useSheetStore } from './sheetStore';

/** A sibling of the panel: a Pressable around it would hide the panel's controls from VoiceOver. */
function Scrim({ isVisible }: { isVisible: boolean }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: durations.fast }));
  }, [isVisible, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
      <Pressable accessible={false} tabIndex={-1} onPress={cancelTopSheet} style={styles.fill} />
    </Animated.View>
  );
}

/** All sheets share one Modal, because iOS cannot present a modal while it dismisses another. */
export function SheetHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entries = useSheetStore((state) => state.entries);
  if (entries.length === 0) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancelTopSheet}
    >
      <GestureHandlerRootView style={styles.root}>
        <Scrim isVisible={entries.some((entry) => !entry.isClosing)} />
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
  fill: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  scrim: { backgroundColor: colors.scrim },
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  covered: { display: 'none' },
}));
