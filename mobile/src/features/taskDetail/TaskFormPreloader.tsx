import { createTask } from '@dayfern/core/domain/task';
import { createTaskDraft } from '@dayfern/core/logic/tasks/taskDraft';
import { Activity, useDeferredValue, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TaskForm } from './TaskForm';
import { TaskOptions } from './TaskOptions';

const BLANK_TASK = createTask({ id: '', title: '', order: 0, source: 'typed' }, 0);

/** TaskForm leaves its options out of its first render. */
function BlankTaskOptions(): ReactNode {
  const { control } = useForm({ defaultValues: createTaskDraft(BLANK_TASK) });
  return (
    <TaskOptions control={control} isOpen onSkip={() => undefined} onDelete={() => undefined} />
  );
}

function RenderOnce({ children }: { children: ReactNode }): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? children : null;
}

/** Modules are evaluated on first use. One hidden render in idle time does that before the first tap. */
export function TaskFormPreloader(): ReactNode {
  return (
    <Activity mode="hidden">
      <RenderOnce>
        <GestureHandlerRootView>
          <TaskForm task={BLANK_TASK} />
          <BlankTaskOptions />
        </GestureHandlerRootView>
      </RenderOnce>
    </Activity>
  );
}
