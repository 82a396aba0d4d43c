import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { chatStrings } from '../../strings/chat';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { MemoryProposalCard } from './MemoryProposalCard';
import { TaskProposalCard } from './TaskProposalCard';

export function CompanionMessage({ message }: { message: ChatMessage }): ReactNode {
  const styles = useStyles();
  const { id, text, proposedTasks, proposedMemory } = message;
  return (
    <View role="group" aria-label={chatStrings.speakers.companion} style={styles.message}>
      <View style={styles.avatar}>
        <Icon icon={Sparkles} color="accent" size="smallIcon" />
      </View>
      <View style={styles.content}>
        {text !== '' && (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        )}
        {proposedTasks.map((proposal) => (
          <TaskProposalCard key={proposal.id} messageId={id} proposal={proposal} />
        ))}
        {proposedMemory && <MemoryProposalCard messageId={id} proposal={proposedMemory} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  avatar: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.softFill,
  },
  content: { flex: 1, gap: spacing.sm },
  text: { paddingVertical: spacing.xs },
}));
