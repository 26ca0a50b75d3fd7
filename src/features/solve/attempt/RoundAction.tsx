import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size, space, tinted } from '../../../theme/tokens';
import type { Action } from '../frame/ButtonRow';

export type RoundActionProps = Action & {
  readonly icon: IconName;
};

export function RoundAction({ label, icon, ...touchable }: RoundActionProps): ReactNode {
  const styles = useSheet();
  return (
    <Touchable {...touchable} style={styles.action}>
      <View style={[layout.centre, styles.raised, styles.disc]}>
        <Icon name={icon} size={26} tone="actionInk" />
      </View>
      <View style={[styles.raised, styles.caption]}>
        <AppText variant="micro" tone="inkSoft" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useSheet = skinnedSheet((skin) => ({
  action: { minWidth: 100, alignItems: 'center', gap: 10, paddingBottom: space.tight },
  raised: {
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: skin.line,
    backgroundColor: skin.raised,
  },
  disc: {
    width: size.roundAction,
    height: size.roundAction,
    borderColor: skin.actionInk,
    boxShadow: `0 4px 0 ${tinted(skin.actionInk).borderColor}`,
  },
  caption: { paddingHorizontal: 10, paddingVertical: 2 },
}));
