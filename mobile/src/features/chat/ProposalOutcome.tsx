import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';

/**
 * Replaces the pills of an answered proposal at the same height, so that the second tap of a double
 * tap cannot reach another card.
 */
export function ProposalOutcome({
  text,
  isAccepted,
}: {
  text: string;
  isAccepted: boolean;
}): ReactNode {
  return (
    <View style={styles.outcome}>
      {isAccepted && <Icon icon={Check} color="accent" size="smallIcon" />}
      <Text variant="pill" color={isAccepted ? 'accent' : 'muted'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
