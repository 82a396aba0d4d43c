import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { chatStrings } from '../../strings/chat';
import { commonStrings } from '../../strings/common';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../ui/theme';

type Props = {
  message: ChatMessage;
  /** Marks the message as unanswered. */
  onRetry?: (message: ChatMessage) => void;
};

export function UserMessage({ message, onRetry }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={chatStrings.speakers.user} style={styles.message}>
      <View style={styles.bubble}>
        <Text selectable color="onAccent">
          {message.text}
        </Text>
      </View>
      {onRetry && (
        <View style={styles.retry}>
          <Text variant="meta" color="muted">
            {chatStrings.unanswered}
          </Text>
          <Pill icon={RotateCw} label={commonStrings.retry} onPress={() => onRetry(message)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { alignItems: 'flex-end', paddingBottom: spacing.md },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  retry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
