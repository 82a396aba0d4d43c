import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

/** A card of rows with a separator between each pair. */
export function FormCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export type RowContentProps = {
  label: string;
  icon?: IconComponent;
  /** Shown in the position of `icon`. */
  leading?: ReactNode;
  value?: string;
  hint?: string;
  /** Shown instead of `hint`, in the warning color. */
  warning?: string;
};

function getAccessibleName({ label, value, hint, warning }: RowContentProps): string {
  return [label, value, warning ?? hint].filter(Boolean).join(', ');
}

function RowContent({ label, icon, leading, value, hint, warning }: RowContentProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const caption = warning ?? hint;
  return (
    <>
      {(icon ?? leading) !== undefined && (
        <View style={styles.iconSlot}>{icon ? <Icon icon={icon} /> : leading}</View>
      )}
      <View style={styles.texts}>
        <View style={[styles.labels, { flexBasis: sizes.rowLabel * fontScale }]}>
          <Text style={styles.text}>{label}</Text>
          {caption !== undefined && (
            <Text variant="meta" color={warning ? 'earlier' : 'muted'} style={styles.text}>
              {caption}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="muted" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

export function FormRow({
  onPress,
  hasChevron = true,
  ...content
}: RowContentProps & { onPress?: () => void; hasChevron?: boolean }): ReactNode {
  const styles = useStyles();
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Touchable label={getAccessibleName(content)} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      {hasChevron && <Icon icon={ChevronRight} />}
    </Touchable>
  );
}

export function RadioRow({
  isChecked,
  onPress,
  ...content
}: RowContentProps & { isChecked: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      label={getAccessibleName(content)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={styles.iconSlot}>{isChecked && <Icon icon={Check} color="accent" />}</View>
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={getAccessibleName(content)}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
        <View style={styles.switchThumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { height: sizes.border, marginHorizontal: spacing.lg, backgroundColor: colors.line },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  iconSlot: { width: sizes.icon, alignItems: 'center' },
  // A value moves below the label when it would leave the label less than its flexBasis.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
  switchTrack: {
    width: sizes.control,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.controlRing,
  },
  switchTrackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  switchThumb: {
    width: sizes.ring,
    height: sizes.ring,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
}));
