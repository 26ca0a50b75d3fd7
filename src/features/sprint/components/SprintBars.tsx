import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useSkin } from '../../../theme/skin';
import { withOpacity } from '../../../theme/tokens';
import { tallyOf } from '../../../training/attempt';
import type { Run } from '../../../training/runs';
import { bestOf } from '../sprints';

const BARS = 12;
const BAR_HEIGHT = { least: 4, most: 72 };

/** The scores of the last runs, oldest first. */
export function SprintBars({ sprints }: { readonly sprints: readonly Run[] }): ReactNode {
  const { t } = useTranslation('sprint');
  const accent = useSkin().cardAccent.sprint;
  const best = bestOf(sprints);
  const scores = sprints
    .slice(0, BARS)
    .map(({ answers }) => tallyOf(answers).solved)
    .reverse();
  return (
    <Section label={t('yours')} note={best > 0 ? t('best', { best }) : undefined}>
      {scores.length === 0 ? (
        <Card>
          <AppText tone="inkSoft" centred>
            {t('noneYet')}
          </AppText>
        </Card>
      ) : (
        <Card
          accessible
          role="img"
          aria-label={t('lastScores', { scores: scores.join(', ') })}
          testID="sprint-bars"
          style={styles.chart}
        >
          {scores.map((score, index) => (
            <View key={index} style={styles.slot}>
              <AppText variant="figureSmall" tone="inkSoft" centred allowFontScaling={false}>
                {score}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(BAR_HEIGHT.least, (BAR_HEIGHT.most * score) / Math.max(1, best)),
                    backgroundColor: withOpacity(accent, score === best ? 1 : 0.4),
                  },
                ]}
              />
            </View>
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  slot: { width: `${100 / BARS}%`, gap: 2, paddingHorizontal: 2 },
  bar: { borderRadius: 5 },
});
