import type { Timestamp } from '@dayfern/core/domain/time';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { requestCode } from '../../store/account/accountActions';
import { useRuntime } from '../../store/runtime';
import { codeStrings } from '../../strings/account';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const SECOND_MS = 1000;

type Props = {
  email: string;
  initialResendAt: Timestamp;
  onSent: () => void;
  onError: (error: unknown) => void;
};

export function ResendCodeButton({ email, initialResendAt, onSent, onError }: Props): ReactNode {
  const runtime = useRuntime();
  const { device } = runtime.services;
  const [resendAt, setResendAt] = useState(initialResendAt);
  const [now, setNow] = useState(() => device.getNow());
  const [isSending, setIsSending] = useState(false);
  const remainingSeconds = Math.ceil((resendAt - now) / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setNow(device.getNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [device]);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      setResendAt(await requestCode(runtime, email));
      setNow(device.getNow());
      onSent();
    } catch (error) {
      onError(error);
    }
    setIsSending(false);
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="muted" isCentered style={styles.countdown}>
        {codeStrings.formatResendDelay(remainingSeconds)}
      </Text>
    );
  }
  return (
    <Button variant="text" label={codeStrings.resend} onPress={resendCode} isBusy={isSending} />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
