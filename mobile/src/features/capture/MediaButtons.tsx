import type { CaptureDefaults } from '@dayfern/core/domain/captureJob';
import { PLUS_LIMITS } from '@dayfern/core/domain/planLimits';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { useRuntime } from '../../store/runtime';
import { captureStrings } from '../../strings/capture';
import { commonStrings } from '../../strings/common';
import { Button, type Action } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRemainingUses } from '../companion/useRemainingUses';
import { captureMedia, type MediaFailure, type MediaKind } from './captureMedia';

type MediaButtonProps = Action & { icon: IconComponent; hint: string };

function MediaButton({ label, hint, icon, onPress }: MediaButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.iconCircle}>
        <Icon icon={icon} color="accent" size="largeIcon" />
      </View>
      <Text variant="action" isCentered>
        {label}
      </Text>
      <Text variant="meta" color="muted" isCentered>
        {hint}
      </Text>
    </Touchable>
  );
}

function usePlanHints(): Record<MediaKind, string> {
  const isPlus = useHasPlus();
  const useCount = useRemainingUses('voice');

  if (isPlus) {
    const voice = captureStrings.formatRecordingLimit(PLUS_LIMITS.recordingSeconds);
    return { voice, image: captureStrings.imageHint };
  }
  return {
    voice: captureStrings.formatRemainingUses(useCount),
    image: captureStrings.imageRequiresPlus,
  };
}

type Props = { defaults: CaptureDefaults; onJobAdded: (jobId: string) => void };

export function MediaButtons({ defaults, onJobAdded }: Props): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles();
  const hints = usePlanHints();
  // Disabling the buttons instead would take away the focus that returns after a sheet closes.
  const isBusy = useRef(false);
  const [failure, setFailure] = useState<MediaFailure>();

  async function startCapture(kind: MediaKind): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setFailure(undefined);
    const result = await captureMedia(runtime, kind, defaults);
    isBusy.current = false;
    if (result.status === 'queued') onJobAdded(result.jobId);
    else if (result.status !== 'cancelled') setFailure(result);
  }

  return (
    <>
      <View style={styles.row}>
        <MediaButton
          icon={Mic}
          label={captureStrings.record}
          hint={hints.voice}
          onPress={() => startCapture('voice')}
        />
        <MediaButton
          icon={ImageIcon}
          label={captureStrings.chooseImage}
          hint={hints.image}
          onPress={() => startCapture('image')}
        />
      </View>
      {failure && <Notice message={failure.message} />}
      {failure?.status === 'permissionDenied' && (
        <Button
          variant="text"
          label={commonStrings.openSettings}
          onPress={() => runtime.services.device.openSystemSettings()}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.softFill,
  },
}));
