import { DEFAULT_SETTINGS } from '@dayfern/core/domain/settings';
import { hasQuietTime } from '@dayfern/core/logic/quietTime';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState, type ReactNode } from 'react';
import { useDateFormatter, useSettings } from '../../store/hooks';
import { updateSettings } from '../../store/records/settingsActions';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { quietTimeStrings } from '../../strings/settings';
import { FormCard, FormRow, SwitchRow, type RowContentProps } from '../../ui/FormCard';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';
import { pickTime } from '../schedule/dayAndTimeMenus';

type TimeRowProps = RowContentProps & { field: 'quietStart' | 'quietEnd' };

function TimeRow({ field, ...content }: TimeRowProps): ReactNode {
  const runtime = useRuntime();
  const time = useSettings()[field];

  async function editTime(): Promise<void> {
    const pickedTime = await pickTime(runtime, content.label, time);
    if (pickedTime !== undefined) updateSettings(runtime, { [field]: pickedTime });
  }

  return <FormRow {...content} value={useDateFormatter().formatTime(time)} onPress={editTime} />;
}

function QuietTimeSheet(): ReactNode {
  const runtime = useRuntime();
  const settings = useSettings();
  // Not derived from the settings, so that the rows stay while the two times are briefly equal.
  const [isOn, setIsOn] = useState(hasQuietTime(settings));
  // Off is stored as equal times, so the sheet keeps the times that switching on restores.
  const [settingsBeforeOff, setSettingsBeforeOff] = useState(DEFAULT_SETTINGS);

  function switchQuietTime(isNowOn: boolean): void {
    const { quietStart, quietEnd } = settingsBeforeOff;
    setIsOn(isNowOn);
    if (!isNowOn) setSettingsBeforeOff(settings);
    updateSettings(runtime, isNowOn ? { quietStart, quietEnd } : { quietEnd: settings.quietStart });
  }

  return (
    <Sheet title={quietTimeStrings.title} cancelLabel={commonStrings.close}>
      <FormCard>
        <SwitchRow
          icon={Moon}
          label={quietTimeStrings.title}
          warning={isOn && !hasQuietTime(settings) ? quietTimeStrings.sameTimes : undefined}
          isOn={isOn}
          onChange={switchQuietTime}
        />
        {isOn && <TimeRow field="quietStart" icon={Sunset} label={quietTimeStrings.start} />}
        {isOn && <TimeRow field="quietEnd" icon={Sunrise} label={quietTimeStrings.end} />}
      </FormCard>
      <Text variant="meta" color="muted" isCentered>
        {quietTimeStrings.explanation}
      </Text>
    </Sheet>
  );
}

export function QuietTimeRow(): ReactNode {
  const settings = useSettings();
  const { formatTime } = useDateFormatter();
  const value = hasQuietTime(settings)
    ? quietTimeStrings.formatWindow(formatTime(settings.quietStart), formatTime(settings.quietEnd))
    : quietTimeStrings.off;
  return (
    <FormRow
      icon={Moon}
      label={quietTimeStrings.title}
      value={value}
      onPress={() => openSheet(<QuietTimeSheet />)}
    />
  );
}
