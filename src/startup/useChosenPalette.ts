import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { quietly } from '../device/quietly';
import { useApp } from '../state/useApp';
import { type Palette, PALETTES } from '../theme/palette';

/** The palette for the Appearance setting, which the keyboard and the system bars follow too. */
export function useChosenPalette(): Palette {
  const appearance = useApp((state) => state.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const palette = PALETTES[appearance === 'system' ? system : appearance];
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => void quietly(() => setBackgroundColorAsync(palette.canvas)), [palette]);
  return palette;
}
