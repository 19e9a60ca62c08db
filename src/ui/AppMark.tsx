import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colorsByScheme } from './tokens';

const { accent, onAccent } = colorsByScheme.dark;

const HOUSE_PATH =
  'M43.6 9.4a10 10 0 0 1 12.8 0l32 26.7a10 10 0 0 1 3.6 7.7V81a11 11 0 0 1-11 11H19A11 11 0 0 1 8 81V43.8a10 10 0 0 1 3.6-7.7z';
const REEL_HOLE_CENTERS = [
  [50, 42.5],
  [63.8, 52.5],
  [58.5, 68.7],
  [41.5, 68.7],
  [36.2, 52.5],
] as const;

/** A house with a film reel in it. The app icon in assets/ has the same geometry. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={HOUSE_PATH} fill={accent} />
      <Circle cx={50} cy={57} r={26} fill={onAccent} />
      <Circle cx={50} cy={57} r={2.6} fill={accent} />
      {REEL_HOLE_CENTERS.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={6.2} fill={accent} />
      ))}
    </Svg>
  );
}
