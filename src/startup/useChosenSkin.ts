import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { quietly } from '../device/quietly';
import { useApp } from '../state/useApp';
import { type Skin, SKINS } from '../theme/skin';

/** The skin for the Appearance setting, which the keyboard and the system bars follow too. */
export function useChosenSkin(): Skin {
  const appearance = useApp((state) => state.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const skin = SKINS[appearance === 'system' ? system : appearance];
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => void quietly(() => setBackgroundColorAsync(skin.canvas)), [skin]);
  return skin;
}
