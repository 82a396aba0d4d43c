import { shouldOfferFreshStart } from '@dayfern/core/logic/freshStart/freshStart';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getFreshStartDismissalDay } from '../../store/freshStart/freshStartActions';
import { useRecords, useToday } from '../../store/hooks';
import { selectOpenTasks } from '../../store/records/selectors';
import { useRuntime } from '../../store/runtime';
import { freshStartStrings } from '../../strings/freshStart';
import { DismissibleCard } from '../../ui/DismissibleCard';
import { Pill } from '../../ui/Pill';
import { openSheet } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';
import { FreshStartSheet } from './FreshStartSheet';

export function FreshStartCard(): ReactNode {
  const runtime = useRuntime();
  const today = useToday();
  const dismissalDay = getFreshStartDismissalDay(runtime);
  const { value: dismissedOn, isLoaded } = useStore(dismissalDay.state);
  const isOffered = useRecords((state) =>
    shouldOfferFreshStart(selectOpenTasks(state), today, dismissedOn),
  );
  if (!isLoaded || !isOffered) return null;

  return (
    <DismissibleCard
      title={freshStartStrings.cardTitle}
      dismissLabel={freshStartStrings.dismissCard}
      onDismiss={() => dismissalDay.update(() => today)}
      actions={
        <Pill
          isFilled
          icon={Sprout}
          label={freshStartStrings.title}
          onPress={() => openSheet(<FreshStartSheet />)}
        />
      }
    >
      <Text>{freshStartStrings.cardMessage}</Text>
    </DismissibleCard>
  );
}
