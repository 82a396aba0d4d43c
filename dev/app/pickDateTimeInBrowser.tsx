import { toDayString, toLocalDate, toTimeString } from '@dayfern/core/logic/days';
import { loadDeferredModules } from '@dayfern/mobile/src/features/deferred';
import type { PickDateTime } from '@dayfern/mobile/src/store/services';
import { openSheetForResult } from '@dayfern/mobile/src/ui/sheet/sheetStore';
import { radii, sizes, spacing, typography, useColors } from '@dayfern/mobile/src/ui/theme';
import type { ReactNode } from 'react';

type Props = { mode: 'date' | 'time'; label: string; value: Date; onChange: (value: Date) => void };

function DateTimeInput({ mode, label, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const isDate = mode === 'date';
  return (
    <input
      required
      type={mode}
      aria-label={label}
      min={isDate ? '1970-01-01' : undefined}
      max={isDate ? '2999-12-31' : undefined}
      defaultValue={isDate ? toDayString(value) : toTimeString(value)}
      onChange={({ target }) => {
        if (!target.validity.valid) return;
        onChange(
          isDate ? toLocalDate(target.value) : toLocalDate(toDayString(value), target.value),
        );
      }}
      style={{
        padding: spacing.lg,
        borderRadius: radii.control,
        border: `${sizes.border}px solid ${colors.controlRing}`,
        background: colors.card,
        color: colors.ink,
        colorScheme: 'light dark',
        font: `${typography.lead.fontSize}px -apple-system, 'Segoe UI', Roboto, Helvetica, sans-serif`,
      }}
    />
  );
}

export const pickDateTimeInBrowser: PickDateTime = async ({ mode, title, initialValue }) => {
  const { PickerSheet } = await loadDeferredModules();
  return openSheetForResult<Date>((setResult) => (
    <PickerSheet
      title={title}
      initialValue={initialValue}
      onPick={setResult}
      renderPicker={(value, setValue) => (
        <DateTimeInput mode={mode} label={title} value={value} onChange={setValue} />
      )}
    />
  ));
};
