import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { SwitchTrack } from './SwitchTrack';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasNarrowRows } from './useHasNarrowRows';

interface RowContentProps {
  title: string;
  /** Wraps. */
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Takes the position of `value`. */
  status?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  hint,
  icon,
  tone,
  value,
  status,
  trailing,
}: RowContentProps): ReactElement {
  const isStacked = useHasNarrowRows();
  const secondaryContent =
    value === undefined ? (
      status
    ) : (
      <Text color="secondaryText" hasTabularDigits style={!isStacked && styles.value}>
        {value}
      </Text>
    );
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {hint ? (
          <Text variant="detail" color="secondaryText">
            {hint}
          </Text>
        ) : null}
        {isStacked && secondaryContent}
      </View>
      {!isStacked && secondaryContent}
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** For screen readers, when the row shows more than `title` and `value` say. */
  label?: string;
  /** Shows a chevron: the row opens another screen. */
  isLink?: boolean;
  isDisabled?: boolean;
}

/** A row of a `Section`. */
export function ListRow({
  onPress,
  label,
  isLink,
  isDisabled,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Touchable
      label={label ?? [content.title, content.value].filter(Boolean).join(', ')}
      accessibilityHint={content.hint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {isLink && <Icon name="chevron-forward" size={17} color="secondaryText" />}
    </Touchable>
  );
}

interface ToggleRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

function ToggleRow({
  role,
  isOn,
  onChange,
  isDisabled,
  ...content
}: ToggleRowProps & { role: 'switch' | 'checkbox' }): ReactElement {
  function toggleValue(): void {
    haptics.signalSelection();
    onChange(!isOn);
  }
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      label={content.title}
      accessibilityHint={content.hint}
      disabled={isDisabled}
      onPress={toggleValue}
      style={styles.row}
    >
      <RowContent {...content} />
    </Touchable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  return <ToggleRow {...props} role="switch" trailing={<SwitchTrack isOn={props.isOn} />} />;
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  const mark = props.isOn ? (
    <Icon name="checkmark-circle" size={26} color="accentText" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="secondaryText" />
  );
  return <ToggleRow {...props} role="checkbox" trailing={mark} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
