import type { Repeat } from '@dayfern/core/domain/repeat';
import type { DayString } from '@dayfern/core/domain/time';
import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';
import isEqual from 'fast-deep-equal';
import { getRuntimeDateFormatter } from '../../store/dateFormatter';
import type { Runtime } from '../../store/runtime';
import { describeRepeat } from '../../strings/repeat';
import { scheduleStrings } from '../../strings/task';
import { chooseOption } from '../../ui/sheet/chooseOption';
import { PickerSheet } from '../../ui/sheet/PickerSheet';
import { openSheetForResult } from '../../ui/sheet/sheetStore';
import { RepeatEditor } from './RepeatEditor';

const PRESETS: Parameters<typeof createRepeat>[0][] = [
  { unit: 'day' },
  { unit: 'week', weekdays: [1, 2, 3, 4, 5] },
  { unit: 'week' },
  { unit: 'month' },
  { unit: 'year' },
];

/** Resolves with null to stop repeating and undefined on cancel. */
export async function chooseRepeat(
  runtime: Runtime,
  current: Repeat | null,
  dueDate: DayString,
): Promise<Repeat | null | undefined> {
  const dates = getRuntimeDateFormatter(runtime);
  const presets = PRESETS.map((preset) => createRepeat(preset, dueDate));

  const choice = await chooseOption<Repeat | 'custom' | null>({
    title: scheduleStrings.repeat,
    selected: current && (presets.find((preset) => isEqual(preset, current)) ?? 'custom'),
    options: [
      ...presets.map((preset) => ({ result: preset, label: describeRepeat(preset, dates) })),
      { result: 'custom', label: scheduleStrings.custom },
      { result: null, label: current ? scheduleStrings.stopRepeating : scheduleStrings.never },
    ],
  });
  if (choice !== 'custom') return choice;

  return openSheetForResult<Repeat>((setResult) => (
    <PickerSheet
      title={scheduleStrings.repeat}
      initialValue={current ?? createRepeat({ unit: 'week' }, dueDate)}
      onPick={setResult}
      renderPicker={(repeat, setRepeat) => (
        <RepeatEditor
          repeat={repeat}
          onChange={(changes) => setRepeat(createRepeat({ ...repeat, ...changes }, dueDate))}
        />
      )}
    />
  ));
}
