import { StyleSheet } from 'react-native';
import { contentColumn, spacing } from '../../ui/theme';

export const ROW_GAP = spacing.sm;

/** Enough rows to fill a phone's screen. */
export const INITIAL_ROW_COUNT = 10;

export const taskListStyles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, paddingTop: spacing.lg },
  item: { paddingBottom: ROW_GAP },
});
