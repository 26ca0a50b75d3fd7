import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, tinted } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface Props {
  readonly label: string;
  readonly accent: string;
  readonly icon?: IconName;
}

export function Pill({ label, accent, icon }: Props): ReactNode {
  return (
    <View style={[layout.tightRow, styles.pill, tinted(accent)]}>
      {icon && <Icon name={icon} size={14} color={accent} />}
      <AppText variant="control" color={accent} maxFontSizeMultiplier={1.3} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 11, paddingVertical: 4, borderRadius: radius.pill, borderWidth: size.border },
});
