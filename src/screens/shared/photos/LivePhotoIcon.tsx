import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

/** The concentric rings by which people know a Live Photo. The icon font has no such glyph. */
export function LivePhotoIcon({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={color}>
      <Circle cx={12} cy={12} r={2.6} strokeWidth={2.2} />
      <Circle cx={12} cy={12} r={6.8} strokeWidth={1.6} />
      <Circle
        cx={12}
        cy={12}
        r={10.8}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeDasharray="0.01 3.76"
      />
    </Svg>
  );
}
