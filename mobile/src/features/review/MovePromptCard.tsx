import { needsMovePrompt } from '@dayfern/core/logic/reviews/reviewGroups';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useRecords } from '../../store/hooks';
import { selectOpenTasks } from '../../store/records/selectors';
import {
  answerWithNoDate,
  answerWithSteps,
  dismissMovePrompt,
} from '../../store/review/movePrompt';
import { useRuntime } from '../../store/runtime';
import { movePromptStrings } from '../../strings/review';
import { splitStrings } from '../../strings/split';
import { taskStrings } from '../../strings/task';
import { Pill } from '../../ui/Pill';
import { ProposalCard } from '../../ui/ProposalCard';
import { showUndoToast } from '../../ui/toast/toastStore';
import { MakeItSmallerPill } from '../split/MakeItSmallerPill';
import { deleteTaskWithUndo, describeTaskLocation } from '../task/taskFeedback';

function MovePrompt({ taskId }: { taskId: string }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const task = useRecords((state) => state.tasks.get(taskId));

  // Leaving the review counts as an answer, so that the question is asked only once.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dismissMovePrompt(runtime, taskId)),
    [navigation, runtime, taskId],
  );

  if (task?.status !== 'open' || !needsMovePrompt(task)) return null;
  const { listId } = task;

  function addSteps(stepTitles: string[]): void {
    showUndoToast(
      splitStrings.formatAdded(stepTitles.length),
      answerWithSteps(runtime, taskId, stepTitles),
    );
  }

  function removeDate(): void {
    const destination = describeTaskLocation(runtime, { dueDate: null, listId });
    showUndoToast(taskStrings.formatMoved(destination), answerWithNoDate(runtime, taskId));
  }

  return (
    <ProposalCard
      kindLabel={movePromptStrings.label}
      title={task.title}
      detail={movePromptStrings.question}
    >
      <MakeItSmallerPill task={task} onAccept={addSteps} />
      {/* Removing the date would also remove the repeat rule. */}
      {task.repeat === null && <Pill label={movePromptStrings.removeDate} onPress={removeDate} />}
      <Pill label={movePromptStrings.letGo} onPress={() => deleteTaskWithUndo(runtime, taskId)} />
      <Pill label={movePromptStrings.dismiss} onPress={() => dismissMovePrompt(runtime, taskId)} />
    </ProposalCard>
  );
}

/** Asks about at most one frequently moved task, chosen when the review opens. */
export function MovePromptCard(): ReactNode {
  const { records } = useRuntime();
  const [taskId] = useState(
    () => selectOpenTasks(records.state.getState()).find(needsMovePrompt)?.id,
  );
  return taskId !== undefined && <MovePrompt taskId={taskId} />;
}
