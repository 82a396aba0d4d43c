import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, typography } from './theme';
import { useAnnouncement } from './useAnnouncement';

const AVERAGE_CHARACTER_WIDTH = typography.body.fontSize / 2;
const MAX_LINE_COUNT_BESIDE_ACTION = 3;

type Props = {
  message: string;
  icon?: IconComponent;
  /** Shown in the position of `icon`. */
  leading?: ReactNode;
  action?: Action;
  style?: ViewStyle;
};

/** An inline status or error. Screen readers announce it when it appears or changes. */
export function Notice({ message, icon, leading, action, style }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  // The action moves below the message when it would leave the message less than this width.
  const flexBasis =
    (message.length * AVERAGE_CHARACTER_WIDTH * fontScale) / MAX_LINE_COUNT_BESIDE_ACTION;
  useAnnouncement(message);

  return (
    <Card isSoft style={[styles.notice, style]}>
      <View role="status" aria-live="polite" style={[styles.status, { flexBasis }]}>
        {icon ? <Icon icon={icon} color="accent" /> : leading}
        <Text style={styles.message}>{message}</Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.sm,
  },
  status: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flex: 1 },
  // The button's touch target extends into the card's padding.
  action: { marginVertical: -spacing.md, marginEnd: -spacing.lg },
});
