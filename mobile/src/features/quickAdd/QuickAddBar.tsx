import { MAX_TITLE_LENGTH } from '@dayfern/core/domain/task';
import type { DayString } from '@dayfern/core/domain/time';
import type { QuickAddField } from '@dayfern/core/logic/quickAdd/parseQuickAdd';
import { isWithinLength } from '@dayfern/core/logic/textLength';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useRuntime } from '../../store/runtime';
import { addTasks } from '../../store/tasks/taskActions';
import { quickAddStrings, taskStrings } from '../../strings/task';
import { ComposerBar } from '../../ui/ComposerBar';
import { showToast } from '../../ui/toast/toastStore';
import { loadDeferredModules, useDeferredModules } from '../deferred';
import { describeTaskLocation } from '../task/taskFeedback';
import { QuickAddChips } from './QuickAddChips';

type Props = {
  dueDate?: DayString | null;
  listId?: string | null;
  placeholder?: string;
  /** Focuses the field on mount and whenever `dueDate` changes. */
  autoFocus?: boolean;
  /** Reveals a new task that belongs on the current screen. Without it, a toast confirms the task. */
  onAddedHere?: () => void;
};

export const QuickAddBar = memo(function QuickAddBar({
  dueDate = null,
  listId = null,
  placeholder = quickAddStrings.field,
  autoFocus,
  onAddedHere,
}: Props): ReactNode {
  const runtime = useRuntime();
  const parseEntry = useDeferredModules()?.createQuickAddParser(runtime.services.device, dueDate);
  const fieldRef = useRef<TextInput>(null);
  const isSubmitPending = useRef(false);
  const [text, setText] = useState('');
  const [ignoredFields, setIgnoredFields] = useState<QuickAddField[]>([]);

  const hasText = text.trim() !== '';
  const entry = parseEntry && hasText ? parseEntry(text, ignoredFields) : null;
  const isTooLong = entry !== null && !isWithinLength(entry.result.title, MAX_TITLE_LENGTH);

  useEffect(() => {
    if (autoFocus) fieldRef.current?.focus();
  }, [autoFocus, dueDate]);

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') setIgnoredFields([]);
  }

  function dismissChip(field: QuickAddField): void {
    setIgnoredFields([...ignoredFields, field]);
    fieldRef.current?.focus();
  }

  function submitTask(): void {
    // The parser loads just after the first paint. An earlier submit waits for it.
    isSubmitPending.current = !parseEntry && hasText;
    if (entry === null || isTooLong) return;

    const input = { ...entry.result, listId };
    addTasks(runtime, [{ ...input, source: 'typed' }]);
    changeText('');
    fieldRef.current?.focus();

    const belongsHere = listId !== null || input.dueDate === dueDate;
    if (belongsHere && onAddedHere) onAddedHere();
    else showToast(quickAddStrings.formatAdded(describeTaskLocation(runtime, input)));
  }

  useEffect(() => {
    if (isSubmitPending.current && parseEntry) submitTask();
  });

  async function openCapture(): Promise<void> {
    const { openCaptureSheet } = await loadDeferredModules();
    await openCaptureSheet({ defaults: { dueDate, listId } });
  }

  return (
    <View>
      {entry && <QuickAddChips entry={entry} onDismiss={dismissChip} />}
      <ComposerBar
        ref={fieldRef}
        label={quickAddStrings.field}
        placeholder={placeholder}
        aria-busy={!parseEntry}
        enterKeyHint="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitTask}
        error={isTooLong ? taskStrings.titleErrors.tooLong : undefined}
        button={
          hasText
            ? { icon: ArrowUp, label: quickAddStrings.add, onPress: submitTask }
            : { icon: Plus, label: quickAddStrings.capture, onPress: openCapture }
        }
      />
    </View>
  );
});
