import { isWithinLength } from '@dayfern/core/logic/textLength';
import { MAX_CHAT_MESSAGE_LENGTH } from '@dayfern/core/ports/companion';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { useRuntime } from '../../store/runtime';
import { chatStrings } from '../../strings/chat';
import { ComposerBar } from '../../ui/ComposerBar';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { useRemainingUses } from '../companion/useRemainingUses';

function RemainingMessagesNote(): ReactNode {
  const isPlus = useHasPlus();
  const remainingCount = useRemainingUses('chat');
  if (isPlus) return null;
  return (
    <Text variant="meta" color="muted" isCentered style={styles.note}>
      {chatStrings.formatRemainingMessages(remainingCount)}
    </Text>
  );
}

type Props = {
  canSend: boolean;
  onSend: (text: string) => void;
  /** Shown above the field while it is empty. */
  starters: ReactNode;
};

export function ChatComposer({ canSend, onSend, starters }: Props): ReactNode {
  const { database } = useRuntime();
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const isTooLong = !isWithinLength(trimmedText, MAX_CHAT_MESSAGE_LENGTH);
  const canSubmit = canSend && trimmedText !== '' && !isTooLong;

  useEffect(() => database.subscribeToErase(() => setText('')), [database]);

  function submitText(): void {
    if (!canSubmit) return;
    onSend(trimmedText);
    setText('');
  }

  return (
    <View style={styles.composer}>
      {text === '' && starters}
      <ComposerBar
        multiline
        blurOnSubmit
        enterKeyHint="send"
        label={chatStrings.field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={isTooLong ? chatStrings.tooLong : undefined}
        button={{
          icon: ArrowUp,
          label: chatStrings.send,
          isDisabled: !canSubmit,
          onPress: submitText,
        }}
        style={styles.field}
      />
      <RemainingMessagesNote />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  field: {
    maxHeight: sizes.multilineField + spacing.xl,
    paddingVertical: spacing.md + spacing.xxs,
  },
  note: { marginBottom: -spacing.xs },
});
