import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../lib/format/units';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const ICON_SIZE = 20;

export interface MenuItem {
  key: string;
  label: string;
  detail?: string;
  icon?: IconName;
  /** Set for one of several exclusive choices. */
  isSelected?: boolean;
  /** The current choice of the submenu that this row opens. */
  value?: string;
  onPress(): void;
}

export function MenuRow({ item }: { item: MenuItem }): ReactElement {
  const { label, detail, icon, isSelected, value, onPress } = item;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={joinDetails([label, detail, value])}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} />}
      <View style={styles.labels}>
        <View style={styles.heading}>
          <Text weight={isSelected ? 'semibold' : 'medium'} numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="detail" color="secondaryText">
              {value}
            </Text>
          )}
        </View>
        {detail ? (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" size={ICON_SIZE} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
  label: { flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
