import type { AiFeature } from '@dayfern/core/domain/planLimits';
import { toDayString } from '@dayfern/core/logic/days';
import Brain from 'lucide-react-native/icons/brain';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccountStatus } from '../../store/account/serverClient';
import { refreshBoundAccount } from '../../store/account/sessionWorker';
import { useDateFormatter } from '../../store/hooks';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { plusStrings } from '../../strings/plus';
import { FormCard, FormRow } from '../../ui/FormCard';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet, useCloseSheet } from '../../ui/sheet/sheetStore';
import { LegalLinks } from './LegalLinks';
import { PurchaseControls } from './PurchaseControls';

type UpgradeReason = AiFeature | 'memory';

function BenefitList(): ReactNode {
  const { benefits } = plusStrings;
  return (
    <FormCard>
      <FormRow icon={ImageIcon} label={benefits.image} />
      <FormRow icon={Mic} label={benefits.voice} />
      <FormRow icon={Brain} label={benefits.memory} />
      <FormRow icon={NotebookPen} label={benefits.weeklyReview} />
      <FormRow icon={Sparkles} label={benefits.limits} />
    </FormCard>
  );
}

function PlusOffer({ reason }: { reason?: UpgradeReason }): ReactNode {
  const runtime = useRuntime();
  const { billing } = runtime.services;
  const isPlus = useHasPlus();
  const closeSheet = useCloseSheet();

  useEffect(() => void refreshBoundAccount(runtime), [runtime]);

  // Plus can also start without a tap: on another device, or when a purchase is confirmed late.
  useEffect(() => {
    if (isPlus) closeSheet();
  }, [isPlus, closeSheet]);

  return (
    <>
      <Notice message={reason ? plusStrings.reasons[reason] : plusStrings.introduction} />
      <BenefitList />
      {billing ? (
        <PurchaseControls billing={billing} />
      ) : (
        <Notice message={plusStrings.unavailable} />
      )}
    </>
  );
}

function UpgradeSheet({ reason }: { reason?: UpgradeReason }): ReactNode {
  const { plusExpiresAt } = useAccountStatus();
  const dates = useDateFormatter();
  const [wasPlusOnOpen] = useState(useHasPlus());

  return (
    <Sheet title={plusStrings.title} cancelLabel={commonStrings.close}>
      {wasPlusOnOpen && plusExpiresAt !== null ? (
        <>
          <Notice
            message={plusStrings.formatActiveUntil(
              dates.formatDay(toDayString(plusExpiresAt), 'dayAndMonth'),
            )}
          />
          <BenefitList />
        </>
      ) : (
        <PlusOffer reason={reason} />
      )}
      <LegalLinks />
    </Sheet>
  );
}

/** Resolves when the sheet has closed. The caller then reads the account status again. */
export function openUpgradeSheet(reason?: UpgradeReason): Promise<void> {
  return openSheet(<UpgradeSheet reason={reason} />);
}
