import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useControlsStore, type MenuName } from './controlsStore';
import { MenuRow } from './MenuRow';
import { FADE_TRANSITIONS, usePlayerLayout } from './playerLayout';
import { useMenuContent } from './useMenuContent';

const MENU_WIDTH = 260;

/** Drops from the buttons of the top bar. */
export function PlayerMenu({ name }: { name: MenuName }): ReactElement {
  const styles = useStyles();
  const store = useControlsStore();
  const { title, items, note } = useMenuContent(name);
  const { margins } = usePlayerLayout();
  const top = margins.top + TOUCH_TARGET_SIZE + spacing.xs;
  const maxHeight = useWindowDimensions().height - top - margins.bottom;
  const closeMenu = (): void => store.setState({ openMenu: null });
  return (
    <View aria-modal onAccessibilityEscape={closeMenu} style={StyleSheet.absoluteFill}>
      <Touchable label="Close menu" onPress={closeMenu} style={StyleSheet.absoluteFill} />
      <Animated.View
        entering={FADE_TRANSITIONS.entering}
        style={[styles.menu, { top, right: margins.right, maxHeight }]}
      >
        <ScrollView key={name} bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="overline" color="secondaryText" style={styles.text}>
            {title}
          </Text>
          {items.map((item) => (
            <MenuRow key={item.key} item={item} />
          ))}
          {note ? (
            <Text variant="detail" color="secondaryText" style={styles.text}>
              {note}
            </Text>
          ) : null}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.overlaySurface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { paddingVertical: spacing.xs },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
