import { createTask } from '@dayfern/core/domain/task';
import { Activity, useDeferredValue, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TaskForm } from './TaskForm';

const BLANK_TASK = createTask({ id: '', title: '', order: 0, source: 'typed' }, 0);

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
        </GestureHandlerRootView>
      </RenderOnce>
    </Activity>
  );
}
