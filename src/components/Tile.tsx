import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../catalogue/puzzle';
import { useSkin } from '../theme/skin';
import { size as sizes, tinted } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

const THEME_SIGNS: Record<Theme, string> = { M1: '#1', M2: '#2', M3: '#3', M4: '#4', M5P: '#5+' };

interface Props {
  readonly accent: string;
  readonly size?: number;
}

export function AccentTile({
  accent,
  size = 38,
  children,
}: Props & { readonly children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        layout.centre,
        styles.tile,
        tinted(accent),
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      {children}
    </View>
  );
}

export function IconTile({ icon, accent, size = 38 }: Props & { readonly icon: IconName }): ReactNode {
  return (
    <AccentTile accent={accent} size={size}>
      <Icon name={icon} size={size / 2} color={accent} />
    </AccentTile>
  );
}

export function ThemeTile({ theme, size }: { readonly theme: Theme; readonly size?: number }): ReactNode {
  const accent = useSkin().themeAccent[theme];
  return (
    <AccentTile accent={accent} size={size}>
      <AppText variant={size ? 'title' : 'strong'} color={accent} allowFontScaling={false}>
        {THEME_SIGNS[theme]}
      </AppText>
    </AccentTile>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: sizes.border },
});
