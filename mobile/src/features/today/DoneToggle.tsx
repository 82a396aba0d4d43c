import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { historyStrings } from '../../strings/planner';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function DoneToggle({
  isExpanded,
  onChange,
}: {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}): ReactNode {
  return (
    <Touchable
      label={historyStrings.done}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.toggle}
    >
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} size="smallIcon" />
      <Text variant="sectionLabel" color="muted">
        {historyStrings.done}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingStart: spacing.xxs,
  },
});
