import { use, useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../strings/common';
import type { Action } from '../Button';
import { Text } from '../Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { Touchable } from '../Touchable';
import { useIsShortWindow } from '../useIsShortWindow';
import {
  getSheetTitleId,
  registerCancelHandler,
  SheetIdContext,
  useCloseSheet,
} from './sheetStore';
import { useSheetMotion } from './useSheetMotion';

type Props = {
  title: string;
  cancelLabel?: string;
  /** Runs on the left header button, a swipe down, the scrim, Back and Escape. Defaults to closing. */
  onCancel?: () => void;
  /** Replaces the left header button only, for an action that a swipe must not trigger. */
  leadingAction?: Action;
  action?: Action;
  /** Pinned below the body, except in a short window, where it scrolls with the body. */
  footer?: ReactNode;
  /** Set to false when `children` is a virtualized list that scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function Sheet({
  title,
  cancelLabel = commonStrings.cancel,
  onCancel,
  leadingAction,
  action,
  footer,
  isScrollable = true,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = use(SheetIdContext);
  const closeSheet = useCloseSheet();
  const cancelSheet = onCancel ?? closeSheet;
  const { slideStyle, swipeDownGesture, isClosing } = useSheetMotion(id, cancelSheet);
  const isFooterInBody = useIsShortWindow() && isScrollable;
  const leading = leadingAction ?? { label: cancelLabel, onPress: cancelSheet };

  useEffect(() => registerCancelHandler(id, cancelSheet), [id, cancelSheet]);

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={cancelSheet}
      style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
    >
      <GestureDetector gesture={swipeDownGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.leadingSlot}>
              <Touchable
                label={leading.label}
                onPress={() => leading.onPress()}
                disabled={leading.isDisabled}
              >
                <Text color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {leading.label}
                </Text>
              </Touchable>
            </View>
            <Text
              id={getSheetTitleId(id)}
              role="heading"
              variant="sheetTitle"
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.trailingSlot}>
              {action && (
                <Touchable
                  label={action.label}
                  onPress={() => action.onPress()}
                  disabled={action.isDisabled}
                  style={styles.action}
                >
                  <Text variant="action" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {action.label}
                  </Text>
                </Touchable>
              )}
            </View>
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
          {isFooterInBody && footer}
        </ScrollView>
      ) : (
        children
      )}
      {footer && !isFooterInBody ? <View style={styles.footer}>{footer}</View> : null}
      {/* Absorbs the second tap of a double tap, which would otherwise repeat the action. */}
      {isClosing && <View collapsable={false} style={styles.touchBlocker} />}
    </Animated.View>
  );
}

const HEADER_SLOT = { flexGrow: 1, flexShrink: 0, flexBasis: sizes.illustration };

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  handle: {
    width: sizes.sheetHandle,
    height: sizes.smallDot,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.controlRing,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  leadingSlot: { ...HEADER_SLOT, alignItems: 'flex-start' },
  trailingSlot: { ...HEADER_SLOT, alignItems: 'flex-end' },
  action: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  touchBlocker: { position: 'absolute', inset: 0 },
}));
