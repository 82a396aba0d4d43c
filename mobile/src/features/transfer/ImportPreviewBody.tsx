import { CHANGE_KINDS } from '@dayfern/core/logic/import/summarizeImport';
import type { ReactNode } from 'react';
import type { ImportPreview } from '../../store/transfer/importActions';
import { importStrings } from '../../strings/transfer';
import { FormCard, FormRow, SwitchRow } from '../../ui/FormCard';
import { Notice } from '../../ui/Notice';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { SkippedItems } from './SkippedItems';

type Props = {
  preview: ImportPreview;
  keepsPastDates: boolean;
  onChangeKeepsPastDates: (keepsPastDates: boolean) => void;
};

export function hasChanges({ summary }: ImportPreview): boolean {
  return CHANGE_KINDS.some((kind) => summary.changeCounts[kind] > 0);
}

export function ImportPreviewBody({
  preview,
  keepsPastDates,
  onChangeKeepsPastDates,
}: Props): ReactNode {
  const { changeCounts, unchangedTaskCount, overdueTaskCount } = preview.summary;
  return (
    <>
      <SheetIntroduction text={preview.fileName} />
      {hasChanges(preview) ? (
        <FormCard>
          {CHANGE_KINDS.filter((kind) => changeCounts[kind] > 0).map((kind) => (
            <FormRow
              key={kind}
              label={importStrings.changes[kind]}
              value={
                kind === 'settings' ? importStrings.included : changeCounts[kind].toLocaleString()
              }
            />
          ))}
          {unchangedTaskCount > 0 && (
            <FormRow
              label={importStrings.alreadyHere}
              hint={importStrings.alreadyHereHint}
              value={unchangedTaskCount.toLocaleString()}
            />
          )}
        </FormCard>
      ) : (
        <Notice
          message={unchangedTaskCount > 0 ? importStrings.nothingNew : importStrings.noTasks}
        />
      )}
      {overdueTaskCount > 0 && (
        <FormCard>
          <SwitchRow
            label={importStrings.keepPastDates}
            hint={importStrings.formatPastDatesHint(overdueTaskCount, keepsPastDates)}
            isOn={keepsPastDates}
            onChange={onChangeKeepsPastDates}
          />
        </FormCard>
      )}
      <SkippedItems items={preview.result.skipped} />
    </>
  );
}
