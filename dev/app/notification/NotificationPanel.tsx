import { toDayString, toTimeString } from '@dayfern/core/logic/days';
import type {
  NotificationPermission,
  PlannedNotification,
} from '@dayfern/core/ports/notificationServices';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PanelSection } from '../panel/PanelSection';
import { resumeApp } from '../system/systemActions';
import { browserNotifications } from './createBrowserNotificationServices';
import type { FiredNotification } from './notificationSimulator';

const ACTION_LABELS = { open: 'Open', done: 'Done', snooze: 'Snooze' };
const ACTIONS_BY_KIND = { reminder: ['open', 'done', 'snooze'], nudge: ['open'] } as const;

function setPermission(permission: NotificationPermission): void {
  browserNotifications.state.setState({ permission });
  // On a phone the user returns from the system settings, which resumes the app.
  resumeApp();
}

function NotificationSummary({ notification }: { notification: PlannedNotification }): ReactNode {
  const { fireAt, title, body } = notification;
  return (
    <div>
      {toDayString(fireAt)} {toTimeString(fireAt)} <strong>{title}</strong> {body}
    </div>
  );
}

function ActionButtons({ notification, isDismissed }: FiredNotification): ReactNode {
  if (isDismissed) return null;
  return ACTIONS_BY_KIND[notification.kind].map((action) => (
    <button
      key={action}
      onClick={() => browserNotifications.sendResponse({ notification, action })}
    >
      {ACTION_LABELS[action]}
    </button>
  ));
}

function TitledList({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  return (
    <>
      <h3>{title}</h3>
      {children.length === 0 ? <p>Nothing.</p> : <ul aria-label={title}>{children}</ul>}
    </>
  );
}

export function NotificationPanel(): ReactNode {
  const { permission, pending, fired } = useStore(browserNotifications.state);
  return (
    <PanelSection title="Notifications">
      <p>
        <label>
          Permission{' '}
          <select
            value={permission}
            onChange={({ target }) => setPermission(target.value as NotificationPermission)}
          >
            <option value="requestable">Not asked</option>
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      </p>
      <TitledList title="Scheduled">
        {pending.map((notification) => (
          <li key={notification.id}>
            <NotificationSummary notification={notification} />
          </li>
        ))}
      </TitledList>
      <TitledList title="Fired">
        {fired.map((entry, index) => (
          <li key={index}>
            <NotificationSummary notification={entry.notification} />
            <ActionButtons {...entry} />
          </li>
        ))}
      </TitledList>
    </PanelSection>
  );
}
