import { previewSuggestedOrder } from '@dayfern/core/logic/order/suggestedOrder';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useRecords, useToday } from '../../store/hooks';
import { applySuggestedOrder, fetchOrderSuggestion } from '../../store/order/orderActions';
import { selectTodayTasks } from '../../store/records/selectors';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { orderStrings } from '../../strings/order';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { showUndoToast } from '../../ui/toast/toastStore';
import { RequestStatus } from '../companion/RequestStatus';
import { useSheetRequest } from '../companion/useCompanionRequest';
import { OrderPreview } from './OrderPreview';

export function OrderSheet(): ReactNode {
  const runtime = useRuntime();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const todayTasks = useRecords((state) => selectTodayTasks(state, today));
  const request = useSheetRequest('order', fetchOrderSuggestion);

  if (request.status !== 'answered') {
    return (
      <Sheet title={orderStrings.title} cancelLabel={commonStrings.close}>
        <RequestStatus request={request} />
      </Sheet>
    );
  }

  const { taskIds, reason } = request.reply;
  const rows = previewSuggestedOrder(todayTasks, taskIds);
  const hasMoves = rows.some((row) => row.indexChange !== 0);

  function applyAndClose(): void {
    showUndoToast(orderStrings.applied, applySuggestedOrder(runtime, taskIds));
    closeSheet();
  }

  return (
    <Sheet
      title={orderStrings.title}
      cancelLabel={commonStrings.close}
      footer={
        <>
          {hasMoves && <Button label={orderStrings.apply} onPress={applyAndClose} />}
          <Button
            variant={hasMoves ? 'text' : 'primary'}
            label={orderStrings.keepMine}
            onPress={closeSheet}
          />
        </>
      }
    >
      <Notice
        icon={Sparkles}
        message={hasMoves ? reason || orderStrings.defaultReason : orderStrings.unchanged}
      />
      <OrderPreview rows={rows} />
    </Sheet>
  );
}
