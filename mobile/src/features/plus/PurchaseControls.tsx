import type { Billing } from '@dayfern/core/ports/billing';
import { useEffect, useState, type ReactNode } from 'react';
import { buyPlus, restorePlus } from '../../store/plus/purchases';
import { commonStrings } from '../../strings/common';
import { plusStrings } from '../../strings/plus';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { createThemedStyles, spacing } from '../../ui/theme';
import { usePurchaseAction } from './usePurchaseAction';

type PriceState = { status: 'loading' | 'failed' } | { status: 'loaded'; price: string };

export function PurchaseControls({ billing }: { billing: Billing }): ReactNode {
  const styles = useStyles();
  const [priceState, setPriceState] = useState<PriceState>({ status: 'loading' });
  const [message, setMessage] = useState<string>();
  const purchase = usePurchaseAction(buyPlus, setMessage);
  const restoration = usePurchaseAction(restorePlus, setMessage);
  const isRunning = purchase.isRunning || restoration.isRunning;

  useEffect(() => {
    if (priceState.status !== 'loading') return;
    billing.getPrice().then(
      (price) => setPriceState({ status: 'loaded', price }),
      () => setPriceState({ status: 'failed' }),
    );
  }, [billing, priceState.status]);

  return (
    <>
      {priceState.status === 'failed' ? (
        <Notice
          message={plusStrings.priceFailed}
          action={{
            label: commonStrings.retry,
            onPress: () => setPriceState({ status: 'loading' }),
          }}
        />
      ) : (
        <Card accessible style={styles.plan}>
          <Text variant="action">{plusStrings.monthly}</Text>
          {priceState.status === 'loaded' ? (
            <Text variant="task">{plusStrings.formatPrice(priceState.price)}</Text>
          ) : (
            <Text variant="task" color="muted">
              {plusStrings.loadingPrice}
            </Text>
          )}
        </Card>
      )}
      {message !== undefined && !isRunning && <Notice message={message} />}
      <Button
        label={plusStrings.buy}
        onPress={purchase.start}
        isBusy={purchase.isRunning}
        isDisabled={isRunning || priceState.status !== 'loaded'}
      />
      <Button
        variant="text"
        label={plusStrings.restore}
        onPress={restoration.start}
        isBusy={restoration.isRunning}
        isDisabled={isRunning}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    borderColor: colors.accent,
  },
}));
