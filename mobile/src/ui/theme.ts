import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { LIGHT_COLORS, type Colors } from './palette';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 14, sheet: 18, full: 999 };

export const sizes = {
  border: 1,
  ringBorder: 1.5,
  checkStroke: 2,
  smallDot: 4,
  dot: 8,
  largeDot: 16,
  smallIcon: 14,
  icon: 20,
  largeIcon: 24,
  ring: 24,
  pill: 32,
  sheetHandle: 36,
  touchTarget: 44,
  control: 50,
  illustration: 72,
  header: 72,
  multilineField: 96,
  rowLabel: 96,
  weekColumn: 168,
  maxContentWidth: 680,
};

export const opacities = { pressed: 0.6, disabled: 0.45 };

export const durations = { fast: 150, normal: 220, slow: 600 };

export const typography = {
  screenTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  sheetTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  task: { fontSize: 17, lineHeight: 23, fontWeight: '500' },
  lead: { fontSize: 17, lineHeight: 25, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  action: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  pill: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** Bars of fixed width cap text scaling, as the platforms' own bars do. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The gutter, and a readable width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} satisfies ViewStyle;

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook that yields the style sheet for the current color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
