import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColorSchemeName(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useColorSchemeName()];
}

/** Builds a style sheet once per colour scheme and returns the hook that selects it. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
  };
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()];
  };
}
