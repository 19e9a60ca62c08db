import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { mediaColors, radii } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  height?: number;
  isOverArtwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  ratio,
  label,
  height = 3,
  isOverArtwork,
  style,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.min(1, Math.max(0, ratio)) * 100;
  const backgroundColor = isOverArtwork ? mediaColors.track : colors.fill;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[{ height, backgroundColor, borderRadius: radii.pill, overflow: 'hidden' }, style]}
    >
      <View
        style={{
          height,
          width: `${percentage}%`,
          borderRadius: radii.pill,
          backgroundColor: colors.accent,
        }}
      />
    </View>
  );
}
