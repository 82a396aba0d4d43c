import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { IconComponent } from '../../ui/Icon';

const DOT_DIAMETER = 4;

/** Lucide draws each dot as its own view. These icons are on every row, so each is a single path. */
function createDotIcon(dotCenters: string[]): IconComponent {
  const path = dotCenters.map((center) => `M${center}h.01`).join('');
  return function DotIcon({ color, size }): ReactNode {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} stroke={color} strokeWidth={DOT_DIAMETER} strokeLinecap="round" />
      </Svg>
    );
  };
}

export const GripIcon = createDotIcon(['9 5', '15 5', '9 12', '15 12', '9 19', '15 19']);
export const MenuIcon = createDotIcon(['5 12', '12 12', '19 12']);
