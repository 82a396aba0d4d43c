import { toSharedTask, type SharedTaskFields } from '@dayfern/core/logic/sharedTasks';
import { splitTaskCallable } from '@dayfern/core/ports/companion';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askCompanion } from '../../store/companion/askCompanion';
import { commonStrings } from '../../strings/common';
import { splitStrings } from '../../strings/split';
import { Button } from '../../ui/Button';
import { CheckRing } from '../../ui/CheckRing';
import { FormCard } from '../../ui/FormCard';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { RequestStatus } from '../companion/RequestStatus';
import { useSheetRequest } from '../companion/useCompanionRequest';

export type SplitSheetProps = { task: SharedTaskFields; onAccept: (stepTitles: string[]) => void };

export function SplitSheet({ task, onAccept }: SplitSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [excludedTitles, setExcludedTitles] = useState<string[]>([]);
  const request = useSheetRequest('chat', (runtime, signal) =>
    askCompanion(runtime, splitTaskCallable, { task: toSharedTask(task) }, signal),
  );

  const stepTitles = request.status === 'answered' ? [...new Set(request.reply.stepTitles)] : [];
  if (stepTitles.length === 0) {
    return (
      <Sheet title={splitStrings.title} cancelLabel={commonStrings.close}>
        <RequestStatus request={request} />
        {request.status === 'answered' && <Notice message={splitStrings.noSteps} />}
      </Sheet>
    );
  }

  const selectedTitles = stepTitles.filter((title) => !excludedTitles.includes(title));

  function toggleStep(title: string): void {
    setExcludedTitles((titles) =>
      titles.includes(title) ? titles.filter((other) => other !== title) : [...titles, title],
    );
  }

  function acceptAndClose(): void {
    onAccept(selectedTitles);
    closeSheet();
  }

  return (
    <Sheet
      title={splitStrings.title}
      cancelLabel={commonStrings.notNow}
      footer={
        <Button
          label={splitStrings.formatAdd(selectedTitles.length)}
          isDisabled={selectedTitles.length === 0}
          onPress={acceptAndClose}
        />
      }
    >
      <SheetIntroduction text={splitStrings.hint} />
      <FormCard>
        {stepTitles.map((title) => (
          <View key={title} style={styles.row}>
            <CheckRing
              label={title}
              isChecked={selectedTitles.includes(title)}
              onToggle={() => toggleStep(title)}
            />
            <Text style={styles.title}>{title}</Text>
          </View>
        ))}
      </FormCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: spacing.md, paddingEnd: spacing.lg },
});
