import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { radius, space, withOpacity } from '../../../theme/tokens';
import { CardPicture, type CardName } from './CardPicture';

interface Props {
  readonly name: CardName;
  readonly caption: string;
  readonly badge?: number;
  readonly onPress: () => void;
}

export function TrainCard({ name, caption, badge = 0, onPress }: Props): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const styles = useSheet();
  const accent = useSkin().cardAccent[name];
  return (
    <TouchableCard testID={`home-${name}`} onPress={onPress} style={styles.card}>
      <View style={{ backgroundColor: withOpacity(accent, 0.08) }} aria-hidden>
        <Glow color={accent} />
        <View style={layout.centre}>
          <CardPicture name={name} />
        </View>
        {badge > 0 && (
          <View style={[layout.centre, styles.badge, { backgroundColor: accent }]}>
            <AppText variant="figure" tone="canvas" allowFontScaling={false}>
              {t('common:number', { value: badge })}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.words}>
        <AppText variant="title" maxFontSizeMultiplier={1.5}>
          {t(`cards.${name}`)}
        </AppText>
        <AppText variant="caption" tone="inkSoft">
          {caption}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: 0,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: skin.raised,
  },
  badge: {
    position: 'absolute',
    top: 10,
    right: 10,
    minWidth: 26,
    height: 26,
    paddingHorizontal: 7,
    borderRadius: radius.pill,
  },
  words: { paddingVertical: 11, paddingLeft: space.base, paddingRight: space.hair },
}));
