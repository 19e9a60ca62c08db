import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePendingDownloadCount } from '../state/downloads';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook, useColorSchemeName } from '../ui/theme';
import { FLOATING_SHADOW, radii, spacing, TAB_BAR_HEIGHT } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTabBarOffset } from '../ui/useScreenInsets';
import type { TabParams } from './routes';

type TabName = keyof TabParams;

const MAX_BADGE_COUNT = 99;
const MIN_EQUAL_TABS_WIDTH = 360;
const IS_BLURRED = Platform.OS === 'ios';

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Library: { selected: 'film', unselected: 'film-outline' },
  Search: { selected: 'search', unselected: 'search-outline' },
  Browse: { selected: 'folder', unselected: 'folder-outline' },
  Downloads: { selected: 'arrow-down-circle', unselected: 'arrow-down-circle-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

interface TabProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function Tab({ name, isSelected, badgeCount, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_EQUAL_TABS_WIDTH;
  const color = isSelected ? 'accentText' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      accessibilityHint={badgeCount > 0 ? `${badgeCount} in the queue` : undefined}
      onPress={onPress}
      style={[styles.tab, isNarrow && styles.narrowTab, isSelected && styles.selectedTab]}
    >
      <View>
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text
              weight="bold"
              color="onAccent"
              maxFontSizeMultiplier={1}
              hasTabularDigits
              style={styles.label}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const scheme = useColorSchemeName();
  const bottom = useTabBarOffset();
  const pendingDownloadCount = usePendingDownloadCount();
  return (
    <View style={[styles.frame, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        {IS_BLURRED && (
          <BlurView
            tint={scheme === 'dark' ? 'systemChromeMaterialDark' : 'systemChromeMaterialLight'}
            intensity={100}
            style={styles.blur}
          />
        )}
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            badgeCount={route.name === 'Downloads' ? pendingDownloadCount : 0}
            onPress={() => {
              // Lists scroll to the top, and stacks return to their root, on this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 420,
    height: TAB_BAR_HEIGHT,
    padding: spacing.xs,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: IS_BLURRED ? undefined : colors.overlaySurface,
    boxShadow: FLOATING_SHADOW,
  },
  blur: { ...StyleSheet.absoluteFill, borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  // It grows from its label's width, so that the longest label keeps a margin.
  narrowTab: { flexBasis: 'auto', paddingHorizontal: 7 },
  selectedTab: { backgroundColor: colors.accentTint },
  label: { fontSize: 10.5, lineHeight: 14 },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    minWidth: 19,
    height: 19,
    borderWidth: 1.5,
    borderColor: colors.overlaySurface,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
