import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}

/** Builds a style sheet once per appearance, and returns the hook that selects between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[use(ColorSchemeContext)];
  };
}
