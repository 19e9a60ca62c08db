import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction {
  label: string;
  hint?: string;
  icon?: IconName;
  /** Runs after the sheet has closed, so it may open a screen, a dialog or another sheet. */
  onPress(): void;
  isDestructive?: boolean;
  /** Makes the row one of several choices, with a check mark on the selected one. */
  isSelected?: boolean;
}

export function ActionRow({
  label,
  hint,
  icon,
  onPress,
  isDestructive,
  isSelected,
}: SheetAction): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <Text weight="medium" color={color}>
          {label}
        </Text>
        {hint ? (
          <Text variant="detail" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" color="accentText" />}
    </Touchable>
  );
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: SheetAction[];
}

/** Keep it mounted, with its title and actions, until `onDismissed`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { closeWithAction, runDeferredAction } = useDeferredAction(sheetProps);
  return (
    <Sheet {...sheetProps} onDismissed={runDeferredAction}>
      {actions.map((action, index) => (
        <Fragment key={`${index} ${action.label}`}>
          {index > 0 && <Divider />}
          <ActionRow {...action} onPress={() => closeWithAction(action.onPress)} />
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: { flex: 1 },
});
