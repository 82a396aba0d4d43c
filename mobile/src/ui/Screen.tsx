import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../strings/common';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { contentColumn, createThemedStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from './theme';
import { ToastOutlet } from './toast/ToastOutlet';

type Props = {
  title: string;
  subtitle?: string;
  /** A tab screen has no Back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** IconButtons of the `header` variant. */
  headerActions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

function FocusedToastOutlet(): ReactNode {
  return useIsFocused() && <ToastOutlet />;
}

export function Screen({
  title,
  subtitle,
  isTab,
  headerActions,
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.band, sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          {!isTab && (
            <View style={styles.backButton}>
              <IconButton
                variant="header"
                icon={ChevronLeft}
                label={commonStrings.back}
                onPress={navigation.goBack}
              />
            </View>
          )}
          <View style={styles.fill}>
            <Text
              role="heading"
              variant="screenTitle"
              color="onBand"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="meta" color="mutedOnBand" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          {headerActions}
        </View>
      </View>
      <View style={[styles.fill, sideInsets, { paddingBottom: bottomInset }]}>
        <View style={styles.fill}>{children}</View>
        <FocusedToastOutlet />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen whose content is too short to need a virtualized list. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  band: { backgroundColor: colors.band },
  header: {
    ...contentColumn,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    paddingVertical: spacing.md,
  },
  backButton: { marginStart: -spacing.md },
  footer: { ...contentColumn, paddingTop: spacing.sm, paddingBottom: spacing.md },
  scrollContent: { ...contentColumn, flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.lg },
}));
