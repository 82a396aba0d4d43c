import type { ListColor } from '@dayfern/core/domain/taskList';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LIST_SHADES } from './palette';
import { radii, sizes } from './theme';

export function ListDot({
  color,
  size = 'largeDot',
}: {
  color: ListColor;
  size?: 'dot' | 'largeDot' | 'pill';
}): ReactNode {
  return (
    <View
      style={{
        width: sizes[size],
        height: sizes[size],
        borderRadius: radii.full,
        backgroundColor: LIST_SHADES[color],
      }}
    />
  );
}
