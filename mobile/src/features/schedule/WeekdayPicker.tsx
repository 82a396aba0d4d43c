import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../store/hooks';
import { Text } from '../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

type Props = { value: readonly number[]; onChange: (weekdays: number[]) => void };

export function WeekdayPicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const dates = useDateFormatter();

  return (
    <View style={styles.row}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isChecked = value.includes(weekday);
        const label = dates.formatWeekday(weekday, 'shortWeekday');
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChecked}
            label={label}
            onPress={() =>
              onChange(isChecked ? value.filter((other) => other !== weekday) : [...value, weekday])
            }
            style={[styles.weekday, isChecked && styles.checked]}
          >
            <Text
              variant="pill"
              color={isChecked ? 'onAccent' : 'accent'}
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Centered, because at a window width of 320 the touch targets extend into both gutters.
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs },
  weekday: {
    flex: 1,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.canvas,
    backgroundColor: colors.softFill,
  },
  checked: { backgroundColor: colors.accent },
}));
