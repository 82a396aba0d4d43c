import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { AccountSection } from '../account/AccountSection';
import { DeleteAccountButton } from '../account/DeleteAccountButton';
import { useAccountSubtitle } from '../account/useAccountSubtitle';
import { CompanionSection } from './CompanionSection';
import { DataSection } from './DataSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title={commonStrings.settings} subtitle={useAccountSubtitle()}>
      <ScreenScrollView>
        <CompanionSection />
        <AccountSection />
        <DataSection />
        <DeleteAccountButton />
      </ScreenScrollView>
    </Screen>
  );
}
