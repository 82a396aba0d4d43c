import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getCompanionConsent } from '../../store/companion/consent';
import { useRuntime } from '../../store/runtime';
import { settingsStrings } from '../../strings/settings';
import { exportStrings, importStrings } from '../../strings/transfer';
import { FormCard, FormRow, SwitchRow } from '../../ui/FormCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { openSheet } from '../../ui/sheet/sheetStore';
import { ensureConsent } from '../companion/companionAccess';
import { navigationRef } from '../routes';
import { ExportSheet } from '../transfer/ExportSheet';
import { ImportSheet } from '../transfer/ImportSheet';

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
        <FormRow
          icon={Download}
          label={importStrings.title}
          onPress={() => openSheet(<ImportSheet />)}
        />
        <FormRow
          icon={Share}
          label={exportStrings.row}
          onPress={() => openSheet(<ExportSheet />)}
        />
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
