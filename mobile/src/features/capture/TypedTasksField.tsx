import { findTitleError } from '@dayfern/core/logic/capture/candidates';
import type { QuickAddField } from '@dayfern/core/logic/quickAdd/parseQuickAdd';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureStrings } from '../../strings/capture';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { FieldError, TextField } from '../../ui/TextField';
import { sizes, spacing } from '../../ui/theme';
import { QuickAddChips } from '../quickAdd/QuickAddChips';
import type { ParsedEntry } from '../quickAdd/useQuickAddParser';
import type { TypedTasks } from './useTypedTasks';

type LineDetailsProps = { entry: ParsedEntry; onDismissChip: (field: QuickAddField) => void };

/** Renders nothing for a line with no chip and no error. */
function LineDetails({ entry, onDismissChip }: LineDetailsProps): ReactNode {
  const isTooLong = findTitleError(entry.result.title) === 'tooLong';
  if (!isTooLong && entry.typedFields.length === 0) return null;
  return (
    <View style={styles.details}>
      <View style={styles.titleAndChips}>
        <Text numberOfLines={1} style={styles.title}>
          {entry.result.title}
        </Text>
        <View style={styles.chips}>
          <QuickAddChips entry={entry} onDismiss={onDismissChip} />
        </View>
      </View>
      <FieldError message={isTooLong ? captureStrings.lineTooLong : undefined} />
    </View>
  );
}

export function TypedTasksField({ typedTasks }: { typedTasks: TypedTasks }): ReactNode {
  const { text, entries, hasTooManyLines, changeText, dismissChip } = typedTasks;
  return (
    <View>
      <TextField
        multiline
        label={captureStrings.field}
        value={text}
        onChangeText={changeText}
        error={hasTooManyLines ? captureStrings.tooManyLines : undefined}
        style={styles.field}
      />
      {entries.map((entry, index) => (
        <LineDetails
          key={index}
          entry={entry}
          onDismissChip={(field) => dismissChip(index, field)}
        />
      ))}
    </View>
  );
}

type SaveButtonProps = { typedTasks: TypedTasks; onSaved: () => void };

export function SaveTypedTasksButton({ typedTasks, onSaved }: SaveButtonProps): ReactNode {
  const isSaved = useRef(false);

  function saveOnce(): void {
    if (isSaved.current) return;
    isSaved.current = true;
    typedTasks.saveTasks();
    onSaved();
  }

  return (
    <Button
      label={captureStrings.formatSave(typedTasks.canSave ? typedTasks.entries.length : 0)}
      isDisabled={!typedTasks.canSave}
      onPress={saveOnce}
    />
  );
}

const styles = StyleSheet.create({
  field: { maxHeight: 2 * sizes.multilineField },
  details: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  titleAndChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { maxWidth: '100%', paddingVertical: spacing.xs },
  chips: { maxWidth: '100%' },
});
