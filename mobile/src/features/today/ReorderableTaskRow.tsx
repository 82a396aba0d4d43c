import { memo, useLayoutEffect, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRuntime } from '../../store/runtime';
import { durations, spacing } from '../../ui/theme';
import { DragHandle } from '../task/DragHandle';
import { ROW_GAP } from '../task/taskListLayout';
import { TaskRow } from '../task/TaskRow';
import { openMoveMenu } from './openMoveMenu';
import { getReorderController, getRowOffset } from './reorderController';

const ReorderHandle = memo(function ReorderHandle({
  taskId,
  title,
}: {
  taskId: string;
  title: string;
}): ReactNode {
  const runtime = useRuntime();
  const controller = getReorderController(runtime);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-spacing.xs, spacing.xs])
    .onStart((event) => controller.startDrag(taskId, event))
    .onUpdate((event) => controller.movePointer(event))
    .onEnd((_event, isCompleted) => controller.endDrag(isCompleted));

  return (
    <DragHandle taskTitle={title} gesture={gesture} onPress={() => openMoveMenu(runtime, taskId)} />
  );
});

function renderHandle({ id, title }: { id: string; title: string }): ReactNode {
  return <ReorderHandle taskId={id} title={title} />;
}

export const ReorderableTaskRow = memo(function ReorderableTaskRow({
  taskId,
}: {
  taskId: string;
}): ReactNode {
  const controller = getReorderController(useRuntime());
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useLayoutEffect(
    () =>
      controller.state.subscribe(({ drag }, previous) => {
        const nextOffset = getRowOffset(drag, taskId);
        if (drag === null || drag.taskId === taskId) offset.set(nextOffset);
        else if (nextOffset !== getRowOffset(previous.drag, taskId))
          offset.set(withTiming(nextOffset, { duration: durations.fast }));
      }),
    [controller, offset, taskId],
  );

  return (
    <Animated.View
      style={offsetStyle}
      onLayout={({ nativeEvent }) =>
        controller.setRowHeight(taskId, nativeEvent.layout.height + ROW_GAP)
      }
    >
      <TaskRow taskId={taskId} implied="day" renderTrailing={renderHandle} />
    </Animated.View>
  );
});
