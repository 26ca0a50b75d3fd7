import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Tag, TAGS } from '../../../chess/patterns/tags';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, TouchableCard } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { TitleBar } from '../../../components/TitleBar';
import { Touchable } from '../../../components/Touchable';
import { stopwatchText } from '../../../i18n/formats';
import { useStartPractice } from '../../practice/useStartPractice';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useSkin } from '../../../theme/skin';
import { radius, size, space } from '../../../theme/tokens';
import { statisticsOf } from '../../../training/statistics';
import { AccuracyLine } from '../components/AccuracyLine';
import { RatingCard } from '../components/RatingCard';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation(['progress', 'common', 'coach']);
  const skin = useSkin();
  const player = useShownPlayer();
  const startPractice = useStartPractice(player);
  const { themes, patterns, weakestPattern } = useMemo(
    () => statisticsOf(player.progress),
    [player.progress],
  );
  const untried = TAGS.filter((tag) => patterns.every((pattern) => pattern.tag !== tag));
  const warning = skin.status.failedThenSolved.ink;
  const drill = (tag: Tag): void => startPractice({ kind: 'pattern', tag });
  return (
    <Screen
      top={<TitleBar overline={player.profile.name} title={t('title')} />}
      footer={
        weakestPattern && (
          <Button
            label={t('trainWeakest')}
            icon="locate"
            testID="train-weakest"
            onPress={() => drill(weakestPattern)}
          />
        )
      }
    >
      <RatingCard player={player} />
      <Section label={t('byTheme')} note={t('firstAttempts')}>
        <Card style={styles.lines}>
          {themes.map(({ theme, medianMs, ...accuracy }) => (
            <AccuracyLine
              key={theme}
              {...accuracy}
              name={t(`common:themes.${theme}`)}
              note={medianMs === undefined ? undefined : t('median', { time: stopwatchText(medianMs) })}
              color={skin.themeAccent[theme]}
            />
          ))}
        </Card>
      </Section>
      {patterns.length > 0 && (
        <Section
          label={t('byPattern')}
          note={
            weakestPattern
              ? t('weakest', { pattern: t(`coach:patterns.${weakestPattern}.short`) })
              : t('tapToDrill')
          }
          noteColor={weakestPattern && warning}
        >
          <Card style={styles.lines}>
            {patterns.map(({ tag, ...accuracy }) => (
              <Touchable key={tag} testID={`pattern-${tag}`} onPress={() => drill(tag)}>
                <AccuracyLine
                  {...accuracy}
                  name={`${t(`coach:patterns.${tag}.name`)} ›`}
                  color={tag === weakestPattern ? warning : skin.cardAccent.progress}
                />
              </Touchable>
            ))}
          </Card>
        </Section>
      )}
      {untried.length > 0 && (
        <Section label={t('untried')}>
          <View style={[layout.wrap, styles.chips]}>
            {untried.map((tag) => (
              <TouchableCard
                key={tag}
                testID={`pattern-${tag}`}
                onPress={() => drill(tag)}
                style={styles.chip}
              >
                <AppText variant="control">{t(`coach:patterns.${tag}.short`)}</AppText>
              </TouchableCard>
            ))}
          </View>
        </Section>
      )}
      <AppText variant="micro" tone="inkSoft" centred>
        {t('common:notOfficial')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: 6 },
  chips: { rowGap: space.tight },
  chip: { minHeight: size.touch, justifyContent: 'center', paddingVertical: 0, borderRadius: radius.pill },
});
