import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { fontFamilies, typeScale, type ColorName } from './tokens';

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  /** Each weight is its own font family, so `fontWeight` has no effect. */
  weight?: keyof typeof fontFamilies;
  /** For times and sizes that change in place. */
  hasTabularDigits?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  hasTabularDigits,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        // An explicit alignment keeps right-to-left titles in line with their rows.
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        weight && { fontFamily: fontFamilies[weight] },
        hasTabularDigits && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typeScale);
