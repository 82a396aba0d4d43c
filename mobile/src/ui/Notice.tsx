import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; icon?: IconComponent; leading?: ReactNode; action?: Action };

/** An inline status or error. Screen readers announce it when it appears or changes. */
export function Notice({ message, icon, leading, action }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <Card isSoft isPadded={false} style={styles.notice}>
      <View
        role="status"
        aria-live="polite"
        style={[styles.status, action && styles.statusBeforeAction]}
      >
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
  notice: { flexDirection: 'row', alignItems: 'center' },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  statusBeforeAction: { paddingEnd: 0 },
  message: { flex: 1 },
  action: { maxWidth: '45%' },
});
