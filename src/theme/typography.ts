import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';
import tokens from './tokens.json';

/** One family per weight, because Android does not choose among a loaded font's weights. */
export const FONTS = {
  sans400: SpaceGrotesk_400Regular,
  sans500: SpaceGrotesk_500Medium,
  sans600: SpaceGrotesk_600SemiBold,
  sans700: SpaceGrotesk_700Bold,
  mono500: JetBrainsMono_500Medium,
  mono600: JetBrainsMono_600SemiBold,
  mono700: JetBrainsMono_700Bold,
};

export type TextVariant = keyof typeof tokens.type;

function textStyleOf(token: (typeof tokens.type)[TextVariant]): TextStyle {
  return {
    fontFamily: `${token.family}${token.weight}`,
    fontSize: token.size,
    lineHeight: token.lineHeight,
    letterSpacing: token.letterSpacing,
    textTransform: 'uppercase' in token ? 'uppercase' : 'none',
  };
}

export const TEXT_STYLES = StyleSheet.create(
  Object.fromEntries(Object.entries(tokens.type).map(([variant, token]) => [variant, textStyleOf(token)])),
);

/** Small text may double; as on the platforms' own scales, text that is large already grows less. */
export function largestScaleOf(variant: TextVariant): number {
  return Math.min(2, Math.max(1.2, 34 / tokens.type[variant].size));
}
