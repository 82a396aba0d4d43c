import type { ReactNode } from 'react';
import { useAccountStatus } from '../../store/account/serverClient';
import { commonStrings } from '../../strings/common';
import { settingsStrings } from '../../strings/settings';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { AccountSection } from '../account/AccountSection';
import { DeleteAccountButton } from '../account/DeleteAccountButton';
import { CompanionSection } from './CompanionSection';
import { DataSection } from './DataSection';

export function SettingsScreen(): ReactNode {
  const { email } = useAccountStatus();
  return (
    <Screen title={commonStrings.settings} subtitle={email ?? settingsStrings.guest}>
      <ScreenScrollView>
        <CompanionSection />
        <AccountSection />
        <DataSection />
        <DeleteAccountButton />
      </ScreenScrollView>
    </Screen>
  );
}
