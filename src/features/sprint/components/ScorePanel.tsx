import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Ply } from '../../../chess/line';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { useSkin } from '../../../theme/skin';
import type { Attempt } from '../../../training/attempt';
import { NoteText } from '../../coach/components/NoteText';
import { taggedMove } from '../../coach/note';
import { Narrator } from '../../solve/frame/Narrator';
import { MISSES_TO_END, missesIn } from '../sprints';

interface Props {
  readonly made: readonly Attempt[];
  readonly best: number;
  /** The right move, while a miss is shown. */
  readonly missed: Ply | undefined;
}

export const ScorePanel = memo(function ScorePanel({ made, best, missed }: Props): ReactNode {
  const { t } = useTranslation('sprint');
  const skin = useSkin();
  const misses = missesIn(made);
  const score = made.length - misses;
  const tally = t('misses', { count: misses, most: MISSES_TO_END });
  const correction = missed ? t('theMoveWas', { move: taggedMove(missed, 'good') }) : '';
  return (
    <ScrollView tabIndex={0} contentContainerStyle={layout.stack}>
      <Card>
        <View style={layout.spread}>
          <View accessible>
            <AppText variant="label" tone="inkQuiet">
              {t('score')}
            </AppText>
            <AppText variant="hero" testID="sprint-score">
              {score}
            </AppText>
          </View>
          <View style={layout.centre}>
            <View style={layout.tightRow}>
              {Array.from({ length: MISSES_TO_END }, (_, miss) => (
                <Icon
                  key={miss}
                  name={miss < misses ? 'close-circle' : 'ellipse-outline'}
                  size={28}
                  color={miss < misses ? skin.status.failed.ink : skin.lineStrong}
                />
              ))}
            </View>
            <AppText variant="caption" tone="inkSoft" testID="sprint-misses">
              {tally}
            </AppText>
          </View>
        </View>
        {correction ? (
          <NoteText text={correction} testID="sprint-correction" />
        ) : (
          <View style={layout.row}>
            <AppText variant="caption" tone="inkSoft">
              {best === 0 ? t('neverRated') : t(score > best ? 'pastBest' : 'yourBest', { best })}
            </AppText>
            {best > 0 && (
              <View style={layout.fill}>
                <Meter parts={[{ share: Math.min(1, score / best), color: skin.cardAccent.sprint }]} />
              </View>
            )}
          </View>
        )}
      </Card>
      <Narrator text={correction && `${correction} ${tally}`} />
    </ScrollView>
  );
});
