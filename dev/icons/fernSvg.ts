type Point = { x: number; y: number };

export const CANVAS_SIZE = 1024;

const STEM_START: Point = { x: 446, y: 880 };
const STEM_CONTROL: Point = { x: 420, y: 500 };
const STEM_END: Point = { x: 560, y: 236 };
/** Continues from STEM_END into the unfurling tip. */
const CURL_PATH = 'c34-64 104-92 152-58c44 32 36 104-16 116c-34 8-58-22-42-48';
const STEM_WIDTH = 26;

const LEAF_PAIR_COUNT = 5;
const LEAF_PATH = 'M0 0C22-20 66-24 100-9C74 16 28 19 0 0Z';

/** The point and the direction in degrees at `progress` (0 to 1) along the quadratic stem. */
function locateOnStem(progress: number): Point & { angle: number } {
  const interpolate = (from: Point, to: Point): Point => ({
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  });
  const lower = interpolate(STEM_START, STEM_CONTROL);
  const upper = interpolate(STEM_CONTROL, STEM_END);
  const angle = (Math.atan2(upper.y - lower.y, upper.x - lower.x) * 180) / Math.PI;
  return { ...interpolate(lower, upper), angle };
}

function drawLeafPair(pairIndex: number): string {
  const { x, y, angle } = locateOnStem(0.14 + pairIndex * 0.172);
  const scale = 2.75 - pairIndex * 0.43;
  const spread = 68 - pairIndex * 1.5;
  return [1, -1]
    .map((side) => {
      const transform = `translate(${x} ${y}) rotate(${angle + side * spread}) scale(${scale} ${side * scale})`;
      return `<path d="${LEAF_PATH}" transform="${transform}"/>`;
    })
    .join('');
}

export type FernStyle = { color: string; backgroundColor?: string; scale: number };

export function drawFernSvg({ color, backgroundColor = 'none', scale }: FernStyle): string {
  const center = CANVAS_SIZE / 2;
  const stemPath = `M${STEM_START.x} ${STEM_START.y}Q${STEM_CONTROL.x} ${STEM_CONTROL.y} ${STEM_END.x} ${STEM_END.y}`;
  const leaves = Array.from({ length: LEAF_PAIR_COUNT }, (_, index) => drawLeafPair(index));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    <g fill="${color}" transform="translate(${center} ${center}) scale(${scale}) translate(-470 -522)">
      <path d="${stemPath}${CURL_PATH}" fill="none" stroke="${color}" stroke-width="${STEM_WIDTH}" stroke-linecap="round"/>
      ${leaves.join('')}
    </g>
  </svg>`;
}
