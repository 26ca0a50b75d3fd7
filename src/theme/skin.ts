import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import tokens from './tokens.json';

type Scheme = 'dark' | 'light';
export type Tone = keyof typeof tokens.color.dark;

export interface Skin extends Readonly<Record<Tone, string>> {
  readonly scheme: Scheme;
  readonly status: typeof tokens.status.dark;
  readonly themeAccent: typeof tokens.themeAccent.dark;
  readonly cardAccent: typeof tokens.cardAccent.dark;
}

function skinOf(scheme: Scheme): Skin {
  return {
    ...tokens.color[scheme],
    scheme,
    status: tokens.status[scheme],
    themeAccent: tokens.themeAccent[scheme],
    cardAccent: tokens.cardAccent[scheme],
  };
}

export const SKINS: Readonly<Record<Scheme, Skin>> = {
  dark: skinOf('dark'),
  light: skinOf('light'),
};

export const SkinContext = createContext(SKINS.dark);

export function useSkin(): Skin {
  return useContext(SkinContext);
}

/** Makes a hook for a style sheet that is built once per skin and shared by every instance. */
export function skinnedSheet<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (skin: Skin) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (skin: Skin): Sheet => (sheets[skin.scheme] ??= StyleSheet.create(build(skin)));
  return function useSheet(): Sheet {
    return sheetFor(useSkin());
  };
}
