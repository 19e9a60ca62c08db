import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A `color` here overrides the theme colour. */
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} style={style} />;
}
