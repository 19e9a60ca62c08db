import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, GUTTER, mediaColors, spacing } from '../../ui/tokens';

const SCRIM_COLORS = ['rgba(0,0,0,0.75)', mediaColors.badge, 'rgba(0,0,0,0)'] as const;
const SCRIM_LOCATIONS = [0, 0.6, 1] as const;
const SCRIM_HEIGHT = 110;

interface ViewerChromeProps {
  isVisible: boolean;
  header: ReactNode;
  notice: ReactNode;
  filmstrip: ReactNode;
}

/** Lays the controls over the photo, inside the safe area, and fades them together. */
export function ViewerChrome({
  isVisible,
  header,
  notice,
  filmstrip,
}: ViewerChromeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durationsMs.fast }),
  }));
  const margins = { marginLeft: insets.left + GUTTER, marginRight: insets.right + GUTTER };
  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={[styles.scrim, { top: 0, height: insets.top + SCRIM_HEIGHT }]}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        start={{ x: 0, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={[styles.scrim, { bottom: 0, height: insets.bottom + SCRIM_HEIGHT }]}
      />
      <View style={[styles.header, margins, { marginTop: insets.top + spacing.sm }]}>{header}</View>
      <View style={[styles.notice, margins]}>{notice}</View>
      <View style={{ marginBottom: insets.bottom + spacing.md }}>{filmstrip}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  header: { flex: 1, pointerEvents: 'box-none' },
  notice: { marginBottom: spacing.md, pointerEvents: 'box-none' },
});
