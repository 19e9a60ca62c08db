import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './IconTile';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** An inline error or status message. */
export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  style,
}: NoticeProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[background] }, style]}>
      <Icon name={icon} size={20} color={foreground} />
      <View accessible role="alert" style={styles.text}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="detail" color="secondaryText">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" weight="bold" color="accentText" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1, paddingVertical: spacing.md, gap: 1 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '36%',
    justifyContent: 'center',
  },
});
