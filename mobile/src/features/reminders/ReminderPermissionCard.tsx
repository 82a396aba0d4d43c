import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { changePermission, getNotificationStatus } from '../../store/notifications/permission';
import { definePerRuntime, useRuntime } from '../../store/runtime';
import { createPersistedValue } from '../../store/storage/persistedValue';
import { commonStrings } from '../../strings/common';
import { permissionStrings } from '../../strings/notifications';
import { DismissibleCard } from '../../ui/DismissibleCard';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { useNotificationPermission } from './useNotificationPermission';

const getCardDismissal = definePerRuntime(({ database }) =>
  createPersistedValue(database, 'reminderPermissionCardDismissed', false),
);

/** Reminders that arrive by sync or import pass no permission prompt, so Today points them out. */
export function ReminderPermissionCard({ fallback }: { fallback: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { permission } = useNotificationPermission();
  const hasUpcomingReminders = useStore(
    getNotificationStatus(runtime),
    (status) => status.hasUpcomingReminders,
  );
  const dismissal = getCardDismissal(runtime);
  const isHidden = useStore(dismissal.state, ({ value, isLoaded }) => value || !isLoaded);

  // The card returns if the permission is granted and later withdrawn.
  useEffect(() => {
    if (permission === 'granted') void dismissal.reset();
  }, [permission, dismissal]);

  if (permission === 'granted' || !hasUpcomingReminders || isHidden) return fallback;
  return (
    <DismissibleCard
      title={permissionStrings.cardTitle}
      dismissLabel={permissionStrings.dismissCard}
      onDismiss={() => dismissal.update(() => true)}
      actions={
        <Pill
          isFilled
          icon={Bell}
          label={permission === 'denied' ? commonStrings.openSettings : permissionStrings.allow}
          onPress={() => changePermission(runtime)}
        />
      }
    >
      <Text>{permissionStrings.cardMessage}</Text>
    </DismissibleCard>
  );
}
