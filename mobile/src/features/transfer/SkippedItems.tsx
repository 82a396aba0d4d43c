import type { SkippedItem } from '@dayfern/core/logic/import/importResult';
import { truncateText } from '@dayfern/core/logic/textLength';
import { useState, type ReactNode } from 'react';
import { importStrings } from '../../strings/transfer';
import { Button } from '../../ui/Button';
import { FormCard, FormRow } from '../../ui/FormCard';
import { SectionHeader } from '../../ui/SectionHeader';

const INITIAL_NAME_COUNT = 5;
const NAMES_PER_PAGE = 50;
const MAX_NAME_LENGTH = 80;

function formatName({ name }: SkippedItem): string {
  const shortName = truncateText(name, MAX_NAME_LENGTH);
  return shortName === name ? name : `${shortName}…`;
}

/** Names what the import leaves out or shortens, grouped by the reason. */
export function SkippedItems({ items }: { items: readonly SkippedItem[] }): ReactNode {
  const [nameCount, setNameCount] = useState(INITIAL_NAME_COUNT);
  if (items.length === 0) return null;

  const groups = [...new Set(items.map((item) => item.reason))].map((reason) => ({
    reason,
    groupItems: items.filter((item) => item.reason === reason),
  }));
  const hiddenCount = groups.reduce(
    (count, { groupItems }) => count + Math.max(0, groupItems.length - nameCount),
    0,
  );
  return (
    <>
      <SectionHeader title={importStrings.skippedTitle} />
      <FormCard>
        {groups.map(({ reason, groupItems }) => (
          <FormRow
            key={reason}
            label={importStrings.skipReasons[reason]}
            hint={groupItems.slice(0, nameCount).map(formatName).join('\n')}
          />
        ))}
      </FormCard>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={importStrings.formatShowMore(hiddenCount)}
          onPress={() => setNameCount(nameCount + NAMES_PER_PAGE)}
        />
      )}
    </>
  );
}
