import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ImageStyle, type StyleProp } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { hashText } from '../../../lib/text/hash';
import { useColors } from '../../../ui/theme';
import { durationsMs } from '../../../ui/tokens';

const FALLBACK_GRADIENTS = [
  ['#33465F', '#121923'],
  ['#4F3A5E', '#1A1322'],
  ['#5E3A3D', '#211316'],
  ['#2C5250', '#0F1E1F'],
  ['#5C4A2C', '#20190F'],
  ['#3B3F68', '#141528'],
  ['#3C5234', '#141D12'],
  ['#5C3550', '#20121C'],
] as const;

/** A dark gradient that is always the same for `seed`. It fills its parent. */
export function FallbackGradient({ seed }: { seed: string }): ReactElement {
  const colors =
    FALLBACK_GRADIENTS[hashText(seed) % FALLBACK_GRADIENTS.length] ?? FALLBACK_GRADIENTS[0];
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fades in over whatever lies beneath it. It fills its parent unless `style` says otherwise. */
export function ArtworkImage({
  uri,
  style,
}: {
  uri: string;
  style?: StyleProp<ImageStyle>;
}): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessible={false}
      alt=""
      // The source is already a file in the thumbnail cache.
      cachePolicy="memory"
      contentFit="cover"
      transition={useReducedMotion() ? 0 : durationsMs.normal}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}

/** A hairline that separates dark artwork from the dark background. */
export function ArtworkOutline({ radius }: { radius: number }): ReactElement {
  return (
    <View style={[styles.outline, { borderRadius: radius, borderColor: useColors().border }]} />
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
});
