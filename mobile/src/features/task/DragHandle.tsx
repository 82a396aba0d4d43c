import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { taskStrings } from '../../strings/task';
import { IconButton } from '../../ui/IconButton';
import { GripIcon } from './rowIcons';

type Props = {
  taskTitle: string;
  gesture: PanGesture;
  /** Opens a menu with the moves that dragging offers, for use without gestures. */
  onPress: () => void;
};

export function DragHandle({ taskTitle, gesture, onPress }: Props): ReactNode {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.handle}>
        <IconButton
          icon={GripIcon}
          label={taskStrings.formatMoveLabel(taskTitle)}
          onPress={onPress}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { flexDirection: 'row' } });
