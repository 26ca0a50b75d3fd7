import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { LevelBars } from '../../../components/LevelBars';
import { RatingCurve } from '../../../components/RatingCurve';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../i18n/formats';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';
import { useLargeText } from '../../../theme/useLargeText';
import type { Player } from '../../../training/player';
import { ratingSeries } from '../../../training/statistics';

const SPARKLINE_POINTS = 24;
/** The Spanish label, which is the longer, on one line. */
const LABEL_AND_GUTTERS = 216;

function Sparkline({ player }: { readonly player: Player }): ReactNode {
  const skin = useSkin();
  const room = useWindowDimensions().width;
  const width = Math.min(220, room * 0.37, room - LABEL_AND_GUTTERS);
  const ratings = ratingSeries(player, SPARKLINE_POINTS).map(({ rating }) => rating);
  if (ratings.length < 2) return null;
  const plot = {
    left: 2,
    right: width - 5,
    top: 5,
    bottom: 54,
    lowest: Math.min(...ratings),
    highest: Math.max(...ratings),
  };
  return (
    <Svg width={width} height={59} aria-hidden>
      <RatingCurve ratings={ratings} plot={plot} color={skin.actionInk} />
    </Svg>
  );
}

export function RatingSummary({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const styles = useSheet();
  const navigation = useNavigation();
  const hasLargeText = useLargeText();
  const rating = useFormats().rating(player.progress.rating);
  const { level, referenceElo } = player.profile;
  const levelName = t(`common:levels.${level}`);
  return (
    <View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="label" tone="inkSoft">
            {t('common:trainingRating')}
          </AppText>
          <AppText variant="hero" testID="home-rating">
            {rating.slice(0, -2)}
            <AppText variant="hero" tone="actionInk">
              {rating.slice(-2)}
            </AppText>
          </AppText>
        </View>
        {!hasLargeText && <Sparkline player={player} />}
      </View>
      <View style={layout.wrap}>
        <View style={styles.chip}>
          <AppText variant="caption" tone="inkSoft">
            {t('common:referenceElo')} <AppText variant="control">{referenceElo}</AppText>
          </AppText>
        </View>
        <Touchable
          aria-label={t('changeLevel', { level: levelName })}
          testID="home-level"
          onPress={() => navigation.navigate('Level')}
          style={styles.target}
        >
          <View style={styles.chip}>
            <LevelBars level={level} />
            <AppText variant="control">{levelName}</AppText>
            <Icon name="chevron-down" size={14} tone="inkSoft" />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  target: { minHeight: size.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: skin.line,
    backgroundColor: skin.raised,
  },
}));
