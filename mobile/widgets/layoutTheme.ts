import { widgetStrings } from '../src/strings/system';
import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/palette';
import { sizes, spacing } from '../src/ui/theme';

/**
 * A function marked 'widget' is sent as source text to the widget extension, where its only globals
 * are the exports of `@expo/ui/swift-ui`. Tokens and labels must reach it through its props.
 */
export const LAYOUT_THEME = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  spacing,
  controlHeight: sizes.pill,
  labels: widgetStrings,
};

export type LayoutTheme = typeof LAYOUT_THEME;
