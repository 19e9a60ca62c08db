import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';
import {
  durationsMs,
  FLOATING_SHADOW,
  GUTTER,
  MAX_READING_WIDTH,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
} from './tokens';
import { useTabBarOffset } from './useScreenInsets';

const TOAST_DURATION_MS = { success: 2600, error: 5000 };

interface Toast {
  message: string;
  tone: keyof typeof TOAST_DURATION_MS;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** On iOS a native modal, such as the player, covers the root view. */
function ToastLayer({ children }: { children: ReactElement }): ReactElement {
  if (Platform.OS !== 'ios') return children;
  // By default the overlay confines VoiceOver to its own content.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const clearance = useTabBarOffset() + TAB_BAR_HEIGHT;
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      TOAST_DURATION_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <ToastLayer>
      <KeyboardStickyView
        offset={{ opened: clearance }}
        style={[styles.frame, { bottom: clearance + spacing.md }]}
      >
        <Animated.View
          role="alert"
          entering={FadeInDown.duration(durationsMs.normal)}
          style={styles.toast}
        >
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            size={20}
            color={isError ? 'danger' : 'success'}
          />
          <Text weight="medium" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      </KeyboardStickyView>
    </ToastLayer>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: MAX_READING_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.overlaySurface,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
}));
