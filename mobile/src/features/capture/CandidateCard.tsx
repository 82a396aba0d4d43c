import type { CandidateDraft } from '@dayfern/core/domain/captureJob';
import { findTitleError } from '@dayfern/core/logic/capture/candidates';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { editCandidate } from '../../store/capture/captureActions';
import { useRuntime } from '../../store/runtime';
import { captureJobStrings } from '../../strings/capture';
import { taskDetailStrings, taskStrings } from '../../strings/task';
import { Card } from '../../ui/Card';
import { CheckRing } from '../../ui/CheckRing';
import { Text } from '../../ui/Text';
import { sizes, spacing, typography } from '../../ui/theme';
import { WrappingTextField } from '../../ui/WrappingTextField';
import { AddRepeatButton, SchedulePills } from './SchedulePills';

type Props = { jobId: string; index: number; candidate: CandidateDraft; listId: string | null };

export const CandidateCard = memo(function CandidateCard({
  jobId,
  index,
  candidate,
  listId,
}: Props): ReactNode {
  const runtime = useRuntime();
  const { title, sourceText, isSelected } = candidate;
  const [initialTitle] = useState(title);
  const titleError = isSelected ? findTitleError(title) : null;
  const fieldLabel = captureJobStrings.formatTitleField(index + 1);

  function changeCandidate(changes: Partial<CandidateDraft>): void {
    void editCandidate(runtime, jobId, index, changes);
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <CheckRing
        label={title.trim() || fieldLabel}
        isChecked={isSelected}
        onToggle={() => changeCandidate({ isSelected: !isSelected })}
      />
      <View style={styles.body}>
        <WrappingTextField
          label={fieldLabel}
          placeholder={taskDetailStrings.titleField}
          defaultValue={initialTitle}
          onChangeText={(nextTitle) => changeCandidate({ title: nextTitle })}
          error={titleError ? taskStrings.titleErrors[titleError] : undefined}
          style={styles.title}
        />
        {sourceText !== '' && sourceText !== initialTitle && (
          <Text variant="meta" color="muted" numberOfLines={3} style={styles.sourceText}>
            {captureJobStrings.formatSourceText(sourceText)}
          </Text>
        )}
        <SchedulePills candidate={candidate} listId={listId} onChange={changeCandidate} />
      </View>
      {candidate.repeat === null && (
        <View style={styles.repeatButton}>
          <AddRepeatButton candidate={candidate} onChange={changeCandidate} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingEnd: spacing.xs,
    paddingBottom: spacing.xs,
  },
  body: { flex: 1 },
  // The negative margin keeps the full touch target without a gap under the title.
  title: {
    marginBottom: -spacing.sm,
    marginEnd: sizes.touchTarget,
    fontWeight: typography.task.fontWeight,
  },
  sourceText: { marginEnd: spacing.sm, fontStyle: 'italic' },
  repeatButton: { position: 'absolute', top: 0, end: spacing.xxs },
});
