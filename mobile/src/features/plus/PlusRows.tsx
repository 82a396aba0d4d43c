import Leaf from 'lucide-react-native/icons/leaf';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { restorePlus } from '../../store/plus/purchases';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { plusStrings } from '../../strings/plus';
import { FormRow } from '../../ui/FormCard';
import { showToast } from '../../ui/toast/toastStore';
import { openUpgradeSheet } from './openUpgradeSheet';
import { usePurchaseAction } from './usePurchaseAction';

export function PlusStatusRow(): ReactNode {
  return (
    <FormRow
      icon={Leaf}
      label={plusStrings.title}
      value={useHasPlus() ? plusStrings.active : plusStrings.freePlan}
      onPress={openUpgradeSheet}
    />
  );
}

export function RestorePurchasesRow(): ReactNode {
  const restoration = usePurchaseAction(restorePlus, showToast);
  return (
    <FormRow
      icon={RotateCcw}
      label={plusStrings.restorePurchases}
      value={restoration.isRunning ? plusStrings.restoring : undefined}
      onPress={restoration.start}
    />
  );
}
