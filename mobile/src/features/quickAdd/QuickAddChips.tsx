import type { QuickAddField } from '@dayfern/core/logic/quickAdd/parseQuickAdd';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../store/hooks';
import { describeRepeat } from '../../strings/repeat';
import { quickAddStrings } from '../../strings/task';
import { Pill, PillRow } from '../../ui/Pill';
import type { ParsedEntry } from './useQuickAddParser';

const FIELD_ICONS = { dueDate: Calendar, dueTime: Clock, repeat: Repeat };

type Props = { entry: ParsedEntry; onDismiss: (field: QuickAddField) => void };

export function QuickAddChips({ entry: { result, typedFields }, onDismiss }: Props): ReactNode {
  const dates = useDateFormatter();
  const labels = {
    dueDate: result.dueDate && dates.formatRelativeDay(result.dueDate),
    dueTime: result.dueTime && dates.formatTime(result.dueTime),
    repeat: result.repeat && describeRepeat(result.repeat, dates),
  };

  return (
    <PillRow>
      {typedFields.map((field) => {
        const label = labels[field];
        if (label === null) return null;
        return (
          <Pill
            key={field}
            label={label}
            accessibleName={quickAddStrings.formatChipLabel(label)}
            icon={FIELD_ICONS[field]}
            trailingIcon={X}
            onPress={() => onDismiss(field)}
          />
        );
      })}
    </PillRow>
  );
}
