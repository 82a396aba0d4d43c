import type { ListColor } from '@dayfern/core/domain/taskList';

export const LIGHT_COLORS = {
  canvas: '#F5F8F2',
  card: '#FFFFFF',
  softFill: '#E8F1E6',
  line: '#DFE8DD',
  band: '#35694F',
  bandHighlight: '#538069',
  onBand: '#FFFFFF',
  mutedOnBand: '#D3E6D8',
  ink: '#22302A',
  muted: '#566A5F',
  controlRing: '#748B7D',
  accent: '#35694F',
  onAccent: '#FFFFFF',
  earlier: '#85601F',
  danger: '#A34E28',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  canvas: '#141A17',
  card: '#1F2823',
  softFill: '#26352C',
  line: '#2E3A33',
  band: '#1F3B2E',
  bandHighlight: '#40584D',
  onBand: '#EAF2EB',
  mutedOnBand: '#A9C4B2',
  ink: '#E7EFE8',
  muted: '#A2B6A9',
  controlRing: '#74897C',
  accent: '#8CCBA6',
  onAccent: '#12201A',
  earlier: '#DDB97A',
  danger: '#E8A27E',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Mid-tone shades, visible on the cards of both schemes. */
export const LIST_SHADES: Record<ListColor, string> = {
  green: '#589A74',
  blue: '#5B87B8',
  amber: '#B9863A',
  purple: '#9877B8',
  teal: '#3F9A9C',
  pink: '#C0749A',
  brown: '#9A7B62',
  gray: '#7F8B91',
};
