import type { DonePress, TaskSummary, WidgetEntry } from '@dayfern/core/ports/systemServices';
import {
  AccessoryWidgetBackground,
  Button,
  HStack,
  Image,
  Label,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  hidden,
  lineLimit,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { LayoutTheme } from './layoutTheme';

type Props = {
  /** Absent while iOS draws the placeholder. */
  content?: {
    entries: readonly WidgetEntry[];
    todayLink: string;
    captureLink: string;
    theme: LayoutTheme;
  };
  donePresses?: DonePress[];
};

function NextTaskLayout(props: Props, environment: WidgetEnvironment): JSX.Element {
  'widget';
  if (!props.content)
    return <Image systemName="leaf" modifiers={[containerBackground('clear', 'widget')]} />;

  const { entries, todayLink, captureLink, theme } = props.content;
  const { spacing, controlHeight, labels } = theme;
  const family = environment.widgetFamily;
  const colors = environment.colorScheme === 'dark' ? theme.dark : theme.light;
  // A tinted Home Screen draws every opaque color alike, so a fill would hide its label.
  const controlFill = environment.widgetRenderingMode === 'fullColor' ? colors.softFill : 'clear';

  // WidgetKit redraws a finished timeline on its own schedule, which turns the day over.
  const startedEntries = entries.filter(({ startsAt }) => startsAt <= Date.now());
  const entry = startedEntries.at(-1) ?? entries[0];
  const donePresses = props.donePresses ?? [];
  const isOpen = ({ id }: TaskSummary): boolean => !donePresses.some(({ taskId }) => taskId === id);
  const openTasks = entry?.tasks.filter(isOpen) ?? [];
  const nextTask = openTasks[0];
  const emptyText = entry?.hasMoreTasks ? labels.openApp : labels.empty;
  const headline = nextTask ? nextTask.title : emptyText;
  const taskLink = nextTask ? nextTask.link : todayLink;

  const rootModifiers = [
    containerBackground(family.startsWith('accessory') ? 'clear' : colors.canvas, 'widget'),
    widgetURL(family === 'accessoryCircular' ? captureLink : taskLink),
  ];
  const controlModifiers = [
    font({ textStyle: 'footnote', weight: 'semibold' }),
    foregroundStyle(colors.accent),
    padding({ horizontal: spacing.sm }),
    frame({ minWidth: controlHeight, minHeight: controlHeight }),
    background(controlFill),
    clipShape('capsule'),
  ];

  // The extension merges the result of onPress into the props of the entry on screen. The target
  // is the task id, so a second tap on an outdated drawing matches no button.
  const renderButton = (task: TaskSummary, label: JSX.Element): JSX.Element => (
    <Button
      target={task.id}
      onPress={() => ({
        donePresses: donePresses.concat({ taskId: task.id, pressedAt: Date.now() }),
      })}
      modifiers={[buttonStyle('plain'), accessibilityLabel(labels.done)]}
    >
      {label}
    </Button>
  );

  // A press evaluates the layout again, but the drawing on screen may be that of an earlier day.
  // Hidden buttons give the next task of each such day a matching target.
  const earlierTasks = startedEntries.slice(0, -1).flatMap(({ tasks }) => tasks.find(isOpen) ?? []);
  const renderDoneButton = (task: TaskSummary, label: JSX.Element): JSX.Element => (
    <ZStack>
      {renderButton(task, label)}
      {earlierTasks.map((earlierTask, index) => (
        <ZStack key={index} modifiers={[hidden()]}>
          {renderButton(earlierTask, <Image systemName="circle" />)}
        </ZStack>
      ))}
    </ZStack>
  );

  if (family === 'accessoryInline') {
    const modifiers = rootModifiers.concat(privacySensitive());
    return <Label title={headline} systemImage="leaf" modifiers={modifiers} />;
  }

  if (family === 'accessoryCircular')
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <Image systemName="plus" modifiers={[accessibilityLabel(labels.add)]} />
      </ZStack>
    );

  if (family === 'accessoryRectangular')
    return (
      <HStack spacing={spacing.sm} modifiers={rootModifiers}>
        {nextTask ? renderDoneButton(nextTask, <Image systemName="circle" />) : null}
        <VStack alignment="leading" modifiers={[privacySensitive()]}>
          <Text modifiers={[font({ textStyle: 'headline' }), lineLimit(2)]}>{headline}</Text>
          {nextTask?.detail ? (
            <Text modifiers={[font({ textStyle: 'caption' })]}>{nextTask.detail}</Text>
          ) : null}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );

  const renderCaption = (text: string): JSX.Element => (
    <Text modifiers={[font({ textStyle: 'caption' }), foregroundStyle(colors.muted), lineLimit(1)]}>
      {text}
    </Text>
  );
  const followingTask = family === 'systemMedium' ? openTasks[1] : undefined;

  return (
    <VStack alignment="leading" spacing={spacing.xxs} modifiers={rootModifiers}>
      {nextTask ? (
        renderCaption([labels.heading, nextTask.detail].filter(Boolean).join(' · '))
      ) : (
        <Image systemName="leaf" color={colors.accent} />
      )}
      <VStack alignment="leading" spacing={spacing.xxs} modifiers={[privacySensitive()]}>
        <Text
          modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.ink), lineLimit(3)]}
        >
          {headline}
        </Text>
        {followingTask ? renderCaption([labels.following, followingTask.title].join(' ')) : null}
      </VStack>
      <Spacer minLength={0} />
      <HStack spacing={0}>
        {nextTask
          ? renderDoneButton(
              nextTask,
              <Label title={labels.done} systemImage="checkmark" modifiers={controlModifiers} />,
            )
          : null}
        <Spacer minLength={0} />
        <Link destination={captureLink} modifiers={[accessibilityLabel(labels.add)]}>
          <Image systemName="plus" modifiers={controlModifiers} />
        </Link>
      </HStack>
    </VStack>
  );
}

/** The name matches the widget in app.json. */
export const nextTaskWidget = createWidget('NextTask', NextTaskLayout);
