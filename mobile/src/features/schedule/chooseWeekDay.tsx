import type { DayString } from '@dayfern/core/domain/time';
import { listWeekDays } from '@dayfern/core/logic/days';
import type { ReactNode } from 'react';
import { useDateFormatter, useToday } from '../../store/hooks';
import { OptionSheet, type Option } from '../../ui/sheet/chooseOption';
import { openSheetForResult } from '../../ui/sheet/sheetStore';

type DayChoice = DayString | null;
type WeekDayMenu = {
  title: string;
  selected: DayChoice | undefined;
  otherOptions?: Option<DayChoice>[];
};

/** Follows the clock, so "Today" is still right when the menu stays open overnight. */
function WeekDaySheet({
  otherOptions = [],
  ...sheetProps
}: WeekDayMenu & { onChoose: (choice: DayChoice) => void }): ReactNode {
  const dates = useDateFormatter();
  const dayOptions = listWeekDays(useToday()).map((day) => ({
    result: day,
    label: dates.formatRelativeDay(day),
    value: dates.formatDay(day, 'dayAndMonth'),
  }));
  return <OptionSheet {...sheetProps} options={[...dayOptions, ...otherOptions]} />;
}

/** Offers the seven days, then `otherOptions`. Resolves with undefined on cancel. */
export function chooseWeekDay(menu: WeekDayMenu): Promise<DayChoice | undefined> {
  return openSheetForResult<DayChoice>((setResult) => (
    <WeekDaySheet {...menu} onChoose={setResult} />
  ));
}
