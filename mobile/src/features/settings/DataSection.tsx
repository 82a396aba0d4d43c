import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getCompanionConsent } from '../../store/companion/consent';
import { useRuntime } from '../../store/runtime';
import { settingsStrings } from '../../strings/settings';
import { FormCard, FormRow, SwitchRow } from '../../ui/FormCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { ensureConsent } from '../companion/companionAccess';
import { navigationRef } from '../routes';
import { ExportRow } from '../transfer/ExportRow';
import { ImportRow } from '../transfer/ImportRow';

function ConsentSwitch(): ReactNode {
  const runtime = useRuntime();
  const consent = getCompanionConsent(runtime);
  const hasConsent = useStore(consent.state, (state) => state.value);
  return (
    <SwitchRow
      icon={Send}
      label={settingsStrings.consent}
      hint={hasConsent ? settingsStrings.consentGiven : settingsStrings.consentMissing}
      isOn={hasConsent}
      onChange={(isOn) => (isOn ? ensureConsent(runtime) : consent.reset())}
    />
  );
}

export function DataSection(): ReactNode {
  return (
    <>
      <SectionHeader title={settingsStrings.data} />
      <FormCard>
        <ImportRow />
        <ExportRow />
        <ConsentSwitch />
        <FormRow
          icon={Shield}
          label={settingsStrings.privacy}
          onPress={() => navigationRef.navigate('Privacy')}
        />
      </FormCard>
    </>
  );
}
