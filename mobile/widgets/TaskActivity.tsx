import { HStack, Image, Label, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  lineLimit,
  padding,
  privacySensitive,
} from '@expo/ui/swift-ui/modifiers';
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';
import type { LayoutTheme } from './layoutTheme';

type Props = { title: string; detail: string; doneLink: string; theme: LayoutTheme };

function TaskActivityLayout(
  props: Props,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // The Dynamic Island is always black, so both schemes use the dark palette.
  const { dark: colors, spacing, labels } = props.theme;
  const leaf = (
    <Image systemName="leaf" color={colors.accent} modifiers={[font({ textStyle: 'body' })]} />
  );
  const captionModifiers = [font({ textStyle: 'caption' }), foregroundStyle(colors.mutedOnBand)];

  const endedRow = (
    <HStack spacing={spacing.md}>
      {leaf}
      <Text modifiers={[foregroundStyle(colors.onBand)]}>{labels.openApp}</Text>
      <Spacer minLength={0} />
    </HStack>
  );

  // Done is a Link because a Button in a live activity stores nothing while the app is closed.
  const taskRow = (
    <HStack spacing={spacing.md}>
      <VStack alignment="leading" spacing={spacing.xxs}>
        <Text modifiers={captionModifiers}>{[labels.inProgress, props.detail].join(' · ')}</Text>
        <Text
          modifiers={[
            font({ textStyle: 'headline' }),
            foregroundStyle(colors.onBand),
            lineLimit(2),
            privacySensitive(),
          ]}
        >
          {props.title}
        </Text>
      </VStack>
      <Spacer minLength={0} />
      <Link destination={props.doneLink}>
        <Label
          title={labels.done}
          systemImage="checkmark"
          modifiers={[
            font({ textStyle: 'subheadline', weight: 'semibold' }),
            foregroundStyle(colors.onAccent),
            padding({ horizontal: spacing.lg, vertical: spacing.md }),
            background(colors.accent),
            clipShape('capsule'),
          ]}
        />
      </Link>
    </HStack>
  );

  const row = environment.isStale ? endedRow : taskRow;
  return {
    banner: (
      <VStack modifiers={[padding({ all: spacing.lg }), activityBackgroundTint(colors.band)]}>
        {row}
      </VStack>
    ),
    compactLeading: leaf,
    compactTrailing: (
      <Text modifiers={captionModifiers}>{environment.isStale ? '' : props.detail}</Text>
    ),
    minimal: leaf,
    expandedBottom: <VStack modifiers={[padding({ all: spacing.sm })]}>{row}</VStack>,
  };
}

export const taskActivity = createLiveActivity('TaskActivity', TaskActivityLayout);
