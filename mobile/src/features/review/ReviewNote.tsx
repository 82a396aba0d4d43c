import { createTextSchema } from '@dayfern/core/domain/fieldSchemas';
import { MAX_REVIEW_NOTE_LENGTH } from '@dayfern/core/domain/review';
import type { ReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useRecords } from '../../store/hooks';
import { useHasPlus } from '../../store/plus/useHasPlus';
import {
  generateReviewNote,
  hasEditedNote,
  saveEditedNote,
  selectReview,
} from '../../store/review/reviewNotes';
import { useRuntime, type Runtime } from '../../store/runtime';
import { reviewNoteStrings } from '../../strings/review';
import { Card } from '../../ui/Card';
import { Pill, PillRow } from '../../ui/Pill';
import { openSheet } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { RequestStatus } from '../companion/RequestStatus';
import { TextEditorSheet } from '../companion/TextEditorSheet';
import { useCompanionRequest } from '../companion/useCompanionRequest';

const noteSchema = v.pipe(
  v.string(),
  v.trim(),
  createTextSchema(MAX_REVIEW_NOTE_LENGTH, reviewNoteStrings.tooLong),
);

function openNoteEditor(runtime: Runtime, period: ReviewPeriod, noteText: string): Promise<void> {
  return openSheet(
    <TextEditorSheet
      title={reviewNoteStrings.note}
      fieldLabel={reviewNoteStrings.note}
      initialText={noteText}
      textSchema={noteSchema}
      onSave={(text) => saveEditedNote(runtime, period, text)}
    />,
  );
}

export function ReviewNote({
  period,
  canAskLisa,
}: {
  period: ReviewPeriod;
  canAskLisa: boolean;
}): ReactNode {
  const runtime = useRuntime();
  const feature = `${period.kind}Review` as const;
  const review = useRecords((state) => selectReview(state, period));
  const isPlus = useHasPlus();
  const request = useCompanionRequest(feature, (_runtime, signal) =>
    generateReviewNote(runtime, period, signal),
  );

  const noteText = review?.noteText ?? '';
  const hasNote = noteText !== '';
  // On the free plan, asking again after midnight would spend the use of the coming evening.
  const offersLisa = canAskLisa && !hasEditedNote(review) && (!hasNote || isPlus);

  return (
    <>
      <Card style={styles.card}>
        <Text selectable={hasNote} variant={hasNote ? 'lead' : 'body'} aria-live="polite">
          {hasNote ? noteText : reviewNoteStrings.invitations[period.kind]}
        </Text>
        <PillRow>
          {offersLisa && (
            <Pill
              isFilled={!hasNote}
              icon={Sparkles}
              label={hasNote ? reviewNoteStrings.askAgain : reviewNoteStrings.askLisa}
              isDisabled={request.status === 'thinking'}
              onPress={request.start}
            />
          )}
          <Pill
            icon={Pencil}
            label={hasNote ? reviewNoteStrings.edit : reviewNoteStrings.writeOwn}
            onPress={() => openNoteEditor(runtime, period, noteText)}
          />
        </PillRow>
      </Card>
      {!hasEditedNote(review) && <RequestStatus request={request} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.sm } });
