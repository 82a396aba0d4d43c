import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const VIEW_BOX_SIZE = 48;
const STROKE_WIDTH = 1.75;
const STEM_PATH = 'M20 45C19 34 21 22 27 11c2-4 7-6 9-3s-1 6-4 4';
const LEAF_PATH =
  'M20 38c-5 0-9-2-12-6M20 38c6 1 11 0 15-4M21 30c-5-1-8-3-10-7M21 30c5 1 9 0 13-3M23 22c-4-1-6-3-7-7M23 22c4 1 7 0 9-2M25 15c-2-1-3-3-3-6';

export function FernDrawing({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Path
        d={STEM_PATH + LEAF_PATH}
        fill="none"
        stroke={color}
        strokeWidth={(STROKE_WIDTH * VIEW_BOX_SIZE) / size}
        strokeLinecap="round"
      />
    </Svg>
  );
}
