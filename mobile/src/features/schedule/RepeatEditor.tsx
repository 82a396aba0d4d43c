import { MAX_REPEAT_INTERVAL, REPEAT_UNITS, type Repeat } from '@dayfern/core/domain/repeat';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatInterval } from '../../strings/repeat';
import { scheduleStrings } from '../../strings/task';
import { Card } from '../../ui/Card';
import { FormCard, SwitchRow } from '../../ui/FormCard';
import { IconButton } from '../../ui/IconButton';
import { PillRadioGroup } from '../../ui/Pill';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { WeekdayPicker } from './WeekdayPicker';

const UNIT_OPTIONS = REPEAT_UNITS.map((unit) => ({
  value: unit,
  label: scheduleStrings.units[unit],
}));

export function RepeatEditor({
  repeat,
  onChange,
}: {
  repeat: Repeat;
  onChange: (changes: Partial<Repeat>) => void;
}): ReactNode {
  const { interval, unit, weekdays, afterCompletion } = repeat;

  return (
    <>
      <SectionHeader title={scheduleStrings.every} />
      <Card isPadded={false} style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={scheduleStrings.moreOften}
          isDisabled={interval === 1}
          onPress={() => onChange({ interval: interval - 1 })}
        />
        <Text variant="task" aria-live="polite">
          {formatInterval(repeat)}
        </Text>
        <IconButton
          icon={Plus}
          label={scheduleStrings.lessOften}
          isDisabled={interval === MAX_REPEAT_INTERVAL}
          onPress={() => onChange({ interval: interval + 1 })}
        />
      </Card>
      <PillRadioGroup
        label={scheduleStrings.unit}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(value) => onChange({ unit: value })}
      />
      {weekdays.length > 0 && (
        <>
          <SectionHeader title={scheduleStrings.onWeekdays} />
          <WeekdayPicker value={weekdays} onChange={(value) => onChange({ weekdays: value })} />
        </>
      )}
      <FormCard>
        <SwitchRow
          label={scheduleStrings.afterCompletion}
          hint={scheduleStrings.afterCompletionHint}
          isOn={afterCompletion}
          onChange={(isOn) => onChange({ afterCompletion: isOn })}
        />
      </FormCard>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
});
