import type { TimeString } from '@dayfern/core/domain/time';
import type { ReactNode } from 'react';
import { useClock, useRecords, useSettings, useToday } from '../../store/hooks';
import { updateSettings } from '../../store/records/settingsActions';
import { useRuntime } from '../../store/runtime';
import { morningCardStrings } from '../../strings/planner';
import { DismissibleCard } from '../../ui/DismissibleCard';
import { Text } from '../../ui/Text';

const ENDS_WITH_PUNCTUATION = /[.?!…。]$/;

function getGreeting(time: TimeString): string | null {
  const { morning, afternoon, evening } = morningCardStrings.greetings;
  if (time < '05:00') return null;
  if (time < '12:00') return morning;
  return time < '18:00' ? afternoon : evening;
}

export function MorningCard({ openTaskIds }: { openTaskIds: readonly string[] }): ReactNode {
  const runtime = useRuntime();
  const today = useToday();
  const greeting = useClock((clock) => getGreeting(clock.time));
  const { tone, morningCardDismissedOn } = useSettings();
  const [firstTaskId] = openTaskIds;
  const firstTitle = useRecords((state) => firstTaskId && state.tasks.get(firstTaskId)?.title);
  if (greeting === null || morningCardDismissedOn === today) return null;

  const { empty, formatLead } = morningCardStrings.tones[tone];
  return (
    <DismissibleCard
      title={greeting}
      dismissLabel={morningCardStrings.dismiss}
      onDismiss={() => updateSettings(runtime, { morningCardDismissedOn: today })}
    >
      {firstTitle === undefined ? (
        <Text>{empty}</Text>
      ) : (
        <Text numberOfLines={4}>
          {formatLead(openTaskIds.length)}
          <Text variant="action">{firstTitle}</Text>
          {ENDS_WITH_PUNCTUATION.test(firstTitle) ? '' : '.'}
        </Text>
      )}
    </DismissibleCard>
  );
}
