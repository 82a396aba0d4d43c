import type { ReactNode } from 'react';
import { accountStrings } from '../../strings/account';
import { FormCard } from '../../ui/FormCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { PlusStatusRow, RestorePurchasesRow } from '../plus/PlusRows';

export function AccountSection(): ReactNode {
  return (
    <>
      <SectionHeader title={accountStrings.sectionTitle} />
      <FormCard>
        <PlusStatusRow />
        <RestorePurchasesRow />
      </FormCard>
    </>
  );
}
