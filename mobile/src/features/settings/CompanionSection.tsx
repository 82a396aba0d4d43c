import { TONES } from '@dayfern/core/domain/settings';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Brain from 'lucide-react-native/icons/brain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useRecords, useSettings } from '../../store/hooks';
import { selectMemoryItems } from '../../store/memory/memoryItems';
import { changePermission } from '../../store/notifications/permission';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { updateSettings } from '../../store/records/settingsActions';
import { useRuntime } from '../../store/runtime';
import { settingsStrings } from '../../strings/settings';
import { FormCard, FormRow, SwitchRow } from '../../ui/FormCard';
import { PillRadioGroup } from '../../ui/Pill';
import { SectionHeader } from '../../ui/SectionHeader';
import { useNotificationPermission } from '../reminders/useNotificationPermission';
import { navigationRef } from '../routes';
import { QuietTimeRow } from './QuietTimeRow';

const TONE_OPTIONS = TONES.map((tone) => ({ value: tone, label: settingsStrings.tones[tone] }));

function MemorySwitch(): ReactNode {
  const runtime = useRuntime();
  const isPlus = useHasPlus();
  return (
    <SwitchRow
      icon={Brain}
      label={settingsStrings.memory}
      hint={isPlus ? undefined : settingsStrings.memoryNeedsPlus}
      isOn={useSettings().memoryOn}
      onChange={(memoryOn) => updateSettings(runtime, { memoryOn })}
    />
  );
}

function MemoryItemsRow(): ReactNode {
  const itemCount = useRecords((state) => selectMemoryItems(state).length);
  return (
    <FormRow
      icon={Bookmark}
      label={settingsStrings.memoryItems}
      value={itemCount > 0 ? String(itemCount) : undefined}
      onPress={() => navigationRef.navigate('Memory')}
    />
  );
}

function ProactiveSwitch(): ReactNode {
  const runtime = useRuntime();
  const { proactiveOn } = useSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const hasPushService = runtime.services.pushService !== null;
  const isBlocked =
    permission === 'denied' || (permission === 'requestable' && proactiveOn && hasPushService);

  function setProactive(isOn: boolean): void {
    updateSettings(runtime, { proactiveOn: isOn });
    if (isOn && hasPushService) void requestPermission();
  }

  return (
    <SwitchRow
      icon={Sparkles}
      label={settingsStrings.proactive}
      hint={settingsStrings.proactiveHint}
      warning={isBlocked ? settingsStrings.proactiveWarning : undefined}
      isOn={proactiveOn}
      onChange={setProactive}
    />
  );
}

function PermissionRow(): ReactNode {
  const runtime = useRuntime();
  const { permission } = useNotificationPermission();
  return (
    <FormRow
      icon={Bell}
      label={settingsStrings.notifications}
      value={permission && settingsStrings.permissions[permission]}
      warning={permission === 'denied' ? settingsStrings.deniedWarning : undefined}
      onPress={() => changePermission(runtime)}
    />
  );
}

export function CompanionSection(): ReactNode {
  const runtime = useRuntime();
  return (
    <>
      <SectionHeader title={settingsStrings.tone} />
      <PillRadioGroup
        label={settingsStrings.tone}
        options={TONE_OPTIONS}
        value={useSettings().tone}
        onChange={(tone) => updateSettings(runtime, { tone })}
      />
      <FormCard>
        <MemorySwitch />
        <MemoryItemsRow />
        <ProactiveSwitch />
        <QuietTimeRow />
        <PermissionRow />
      </FormCard>
    </>
  );
}
