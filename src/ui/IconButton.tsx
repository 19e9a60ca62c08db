import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { createStylesHook } from './theme';
import { mediaColors, radii, TOUCH_TARGET_SIZE, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `media` is white on a dark disc, for use over artwork. */
  variant?: 'plain' | 'filled' | 'media';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = TOUCH_TARGET_SIZE,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} color={color} style={variant === 'media' && styles.mediaIcon} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  filled: { backgroundColor: colors.fill },
  media: { backgroundColor: mediaColors.badge },
  mediaIcon: { color: mediaColors.text },
}));
