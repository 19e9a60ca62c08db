import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export type Tone = 'neutral' | 'accent' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'fill', foreground: 'text' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 32,
  isRound,
}: IconTileProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : size * 0.28,
        backgroundColor: useColors()[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.3 + 9)} color={foreground} />
    </View>
  );
}
