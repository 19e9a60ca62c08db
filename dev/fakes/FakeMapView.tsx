import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { MapViewProps } from '../../src/platform/map';

const COLORS = {
  land: '#2B3240',
  park: '#24493C',
  water: '#1D3A66',
  street: '#414A5C',
  road: '#667085',
  pin: '#FF453A',
};
const STREET_OFFSETS = Array.from({ length: 21 }, (_, index) => index * 38 - 180);
const STREET_GRID = STREET_OFFSETS.map((offset) => `M${offset} -200V400M-200 ${offset}H600`).join(
  '',
);

/** An imaginary town, turned by the coordinates so that two locations look different. */
export function FakeMapView({ latitude, longitude }: MapViewProps): ReactElement {
  const rotationDegrees = Math.round(((latitude + longitude) * 100) % 25);
  return (
    <View
      style={StyleSheet.absoluteFill}
      testID={`map-pin ${latitude.toFixed(4)} ${longitude.toFixed(4)}`}
    >
      <Svg width="100%" height="100%" viewBox="0 0 400 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={160} fill={COLORS.land} />
        <G transform={`rotate(${rotationDegrees} 200 80)`}>
          <Path d={STREET_GRID} stroke={COLORS.street} strokeWidth={2} />
          <Path d="M50 12h72v72H50zM240 88h34v72h-34z" fill={COLORS.park} />
          <Path
            d="M330 -120C270 0 380 70 310 150S250 260 280 300"
            stroke={COLORS.water}
            strokeWidth={36}
            fill="none"
          />
          <Path
            d="M-100 130C80 120 170 112 500 30M162 -120V300"
            stroke={COLORS.road}
            strokeWidth={5}
            fill="none"
          />
        </G>
        <Ellipse cx={200} cy={94} rx={7} ry={2.5} fill="#000000" opacity={0.4} />
        <Path d="M200 93c-5-10-14-16-14-26a14 14 0 0 1 28 0c0 10-9 16-14 26z" fill={COLORS.pin} />
        <Circle cx={200} cy={67} r={5} fill="#FFFFFF" />
      </Svg>
    </View>
  );
}
