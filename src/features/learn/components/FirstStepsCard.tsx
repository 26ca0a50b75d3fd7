import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieceIcon } from '../../../board/PieceIcon';
import { Role } from '../../../chess/piece';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { AccentTile } from '../../../components/Tile';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { radius, tinted } from '../../../theme/tokens';
import type { Player } from '../../../training/player';
import { FIRST_STEPS } from '../firstSteps';
import { countDone } from '../standing';

export function FirstStepsCard({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const accent = useSkin().cardAccent.learn;
  const done = countDone(player, FIRST_STEPS);
  return (
    <TouchableCard
      testID="learn-first-steps"
      style={useSheet().card}
      onPress={() => navigation.navigate('FirstSteps')}
    >
      <View style={layout.roomyRow}>
        <AccentTile accent={accent} size={48}>
          <PieceIcon role={Role.Pawn} paint="white" size={34} />
        </AccentTile>
        <View style={layout.fill}>
          <AppText variant="title">{t('firstSteps')}</AppText>
          <AppText variant="caption" tone="inkSoft">
            {t('firstStepsCaption')}
          </AppText>
        </View>
        <View style={layout.tightRow}>
          <AppText variant="figure" tone="inkSoft" maxFontSizeMultiplier={1.3}>
            {`${done.part}/${done.whole}`}
          </AppText>
          <Icon name="chevron-forward" size={18} tone="inkSoft" />
        </View>
      </View>
      <Meter parts={[{ share: done.part / done.whole, color: accent }]} />
    </TouchableCard>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: {
    gap: 12,
    paddingVertical: 12,
    borderRadius: radius.card,
    borderColor: tinted(skin.cardAccent.learn).borderColor,
  },
}));
