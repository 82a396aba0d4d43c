import type { ReactNode } from 'react';
import type { StoreAction, Subscription } from '../../testStore/subscription';
import { PanelSection } from '../panel/PanelSection';
import { useToolsResource } from '../panel/useToolsResource';
import { browserBilling, getBrowserCustomerId } from './browserBilling';

const ACTION_BUTTONS: { action: StoreAction; label: string }[] = [
  { action: 'expire', label: 'Expire' },
  { action: 'refund', label: 'Refund' },
  { action: 'cancel', label: 'Cancel renewal' },
];

function describeSubscription({ status, expiresDate }: Subscription): string {
  const expiryDay = new Date(expiresDate).toLocaleDateString();
  return {
    active: `Plus renews on ${expiryDay}.`,
    cancelled: `Renewal is cancelled. Plus lasts until ${expiryDay}.`,
    expired: 'Plus has expired.',
    refunded: 'Plus was refunded.',
  }[status];
}

export function TestStorePanel(): ReactNode {
  const { changeSubscription, setPaymentCancelled } = browserBilling;
  const subscription = useToolsResource<Subscription | null>(
    `/test-store/${getBrowserCustomerId()}/subscription`,
  );
  const isSubscribed = subscription?.status === 'active' || subscription?.status === 'cancelled';
  return (
    <PanelSection title="Test store">
      <p>
        {subscription
          ? describeSubscription(subscription)
          : 'This browser has no purchase. Buy in the app is free of charge.'}
      </p>
      {ACTION_BUTTONS.map(({ action, label }) => (
        <button key={action} disabled={!isSubscribed} onClick={() => changeSubscription(action)}>
          {label}
        </button>
      ))}
      <p>
        <label>
          <input type="checkbox" onChange={(event) => setPaymentCancelled(event.target.checked)} />
          Cancel in the payment dialog
        </label>
      </p>
    </PanelSection>
  );
}
