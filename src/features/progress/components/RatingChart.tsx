import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { heightOf, RatingCurve } from '../../../components/RatingCurve';
import { useFormats } from '../../../i18n/formats';
import { useToday } from '../../../navigation/useToday';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { TEXT_STYLES } from '../../../theme/typography';
import type { Player } from '../../../training/player';
import { toPoints } from '../../../training/rating';
import { ratingSeries } from '../../../training/statistics';
import { axisTicks } from '../axis';
import { useWidthInCard } from '../useWidthInCard';

const CHART = { height: 120, axisWidth: 36, points: 80, dashes: '3 4' };

/** From the starting rating to the present one, over a dashed line at the reference Elo. */
export function RatingChart({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const skin = useSkin();
  const formats = useFormats();
  const today = useToday();
  const width = useWidthInCard();
  const { referenceElo, startRating } = player.profile;
  const series = ratingSeries(player, CHART.points);
  const ratings = series.map(({ rating }) => toPoints(rating));
  const ticks = axisTicks([...ratings, referenceElo]);
  const plot = {
    left: CHART.axisWidth,
    right: width - 4,
    top: 8,
    bottom: CHART.height - 8,
    lowest: ticks[0],
    highest: ticks[ticks.length - 1],
  };
  const across = (rating: number): string => `M${plot.left} ${heightOf(rating, plot)}H${plot.right}`;
  const { fontFamily, fontSize } = TEXT_STYLES.figureSmall;
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart', {
        from: formats.rating(startRating),
        to: formats.rating(player.progress.rating),
        reference: referenceElo,
      })}
    >
      <Svg width={width} height={CHART.height} aria-hidden>
        <Path d={ticks.map(across).join('')} stroke={skin.line} />
        {ticks.map((tick) => (
          <Text
            key={tick}
            y={heightOf(tick, plot) + 4}
            fill={skin.inkSoft}
            fontFamily={fontFamily}
            fontSize={fontSize}
          >
            {tick}
          </Text>
        ))}
        <Path d={across(referenceElo)} stroke={skin.inkQuiet} strokeDasharray={CHART.dashes} />
        <RatingCurve ratings={ratings} plot={plot} color={skin.cardAccent.progress} />
      </Svg>
      <View style={[layout.spread, styles.dates]}>
        {[series[0], series[series.length - 1]].map(({ at }, end) => (
          <AppText key={end} variant="figureSmall" tone="inkSoft">
            {formats.day(at, today)}
          </AppText>
        ))}
      </View>
      <View style={layout.spread}>
        <View style={layout.row}>
          <Svg width={18} height={2} aria-hidden>
            <Path d="M0 1H18" stroke={skin.inkQuiet} strokeDasharray={CHART.dashes} />
          </Svg>
          <AppText variant="micro" tone="inkSoft">{`${t('common:referenceElo')} ${referenceElo}`}</AppText>
        </View>
        <AppText variant="micro" tone="inkSoft">
          {t('common:puzzles', { count: player.progress.rated.length })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { marginLeft: CHART.axisWidth, marginBottom: space.tight },
});
