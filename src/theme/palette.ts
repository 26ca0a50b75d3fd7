import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import tokens from './tokens.json';

type Scheme = 'dark' | 'light';
export type Tone = keyof typeof tokens.color.dark;

export interface Palette extends Readonly<Record<Tone, string>> {
  readonly scheme: Scheme;
  readonly status: typeof tokens.status.dark;
  readonly themeAccent: typeof tokens.themeAccent.dark;
  readonly cardAccent: typeof tokens.cardAccent.dark;
}

function paletteOf(scheme: Scheme): Palette {
  return {
    ...tokens.color[scheme],
    scheme,
    status: tokens.status[scheme],
    themeAccent: tokens.themeAccent[scheme],
    cardAccent: tokens.cardAccent[scheme],
  };
}

export const PALETTES: Readonly<Record<Scheme, Palette>> = {
  dark: paletteOf('dark'),
  light: paletteOf('light'),
};

export const PaletteContext = createContext(PALETTES.dark);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for a style sheet that is built once per palette and shared by every instance. */
export function paletteStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (palette: Palette): Sheet =>
    (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles(): Sheet {
    return sheetFor(usePalette());
  };
}
