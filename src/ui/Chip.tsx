import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
}

/** A choice, such as a season or a filter. */
export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  function handlePress(): void {
    haptics.signalSelection();
    onPress();
  }
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={handlePress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="detail"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A fact, such as a resolution or a container. */
export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <Text variant="caption" weight="semibold" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
