import { StyleSheet, useWindowDimensions } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { durationsMs, mediaColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';

const MIN_WIDE_WIDTH = 560;
/** Text over the picture grows less than elsewhere, because these bars cannot scroll. */
export const MAX_OVERLAY_FONT_SCALE = 1.4;

export const FADE_TRANSITIONS = {
  entering: FadeIn.duration(durationsMs.fast),
  exiting: FadeOut.duration(durationsMs.normal),
};

/** `margins` clears the safe area, equally on both sides so that the controls stay centred. */
export function usePlayerLayout(): { isWide: boolean; margins: EdgeInsets } {
  const insets = useSafeAreaInsets();
  const side = Math.max(insets.left, insets.right, spacing.sm);
  return {
    isWide: useWindowDimensions().width >= MIN_WIDE_WIDTH,
    margins: {
      top: Math.max(insets.top, spacing.md),
      bottom: Math.max(insets.bottom, spacing.sm),
      left: side,
      right: side,
    },
  };
}

export const overlayStyles = StyleSheet.create({
  /** Covers the screen and passes touches beside its children to the picture. */
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
  secondaryText: { color: mediaColors.secondaryText },
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.badge,
  },
});
