import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import List from 'lucide-react-native/icons/list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../strings/common';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { contentColumn, createThemedStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { name: 'Today', icon: Sun },
  { name: 'Inbox', icon: Inbox },
  { name: 'Lists', icon: List },
  { name: 'Week', icon: CalendarDays },
  { name: 'Lisa', icon: Sparkles },
] as const;

type TabProps = (typeof TABS)[number] & { isSelected: boolean; onSelect: (name: string) => void };

const Tab = memo(function Tab({ name, icon, isSelected, onSelect }: TabProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onBand' : 'mutedOnBand';
  const label = commonStrings.tabs[name];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={label}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <View style={[styles.iconBackground, isSelected && styles.selected]}>
        <Icon icon={icon} color={color} />
      </View>
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.band, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            isSelected={state.routeNames[state.index] === tab.name}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { backgroundColor: colors.band },
  tabs: {
    ...contentColumn,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, borderRadius: radii.control },
  iconBackground: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.band,
  },
  selected: { backgroundColor: colors.bandHighlight },
}));
