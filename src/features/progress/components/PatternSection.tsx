import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../../chess/patterns/tags';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ask } from '../../../components/Dialog';
import { Section } from '../../../components/Section';
import { type PatternDiagnosis, PUZZLES_JUDGED } from '../../../training/diagnosis';
import type { Player } from '../../../training/player';
import { starsOn } from '../../learn/standing';
import { useStartPractice } from '../../practice/useStartPractice';
import { MeterLines } from '../../results/components/MeterLine';
import { PatternLine } from './PatternLine';

const PATTERNS_AT_FIRST = 5;

interface Props {
  readonly player: Player;
  readonly patterns: readonly PatternDiagnosis[];
}

const hasMet = (player: Player, tag: Tag): boolean =>
  starsOn(player, tag) > 0 || player.progress.rated.some(({ puzzle }) => puzzle?.tags?.includes(tag));

export function PatternSection({ player, patterns }: Props): ReactNode {
  const { t } = useTranslation(['progress', 'coach']);
  const navigation = useNavigation();
  const startPractice = useStartPractice(player);
  const [shown, setShown] = useState(PATTERNS_AT_FIRST);
  const teach = (tag: Tag): void => navigation.navigate('Lesson', { id: tag });
  const drill = (tag: Tag): void => {
    const start = (): void => startPractice({ kind: 'pattern', tag });
    if (hasMet(player, tag)) return start();
    // The puzzles are rated, so nobody is sent to them without knowing what to look for.
    ask({
      title: t(`coach:patterns.${tag}.name`),
      message: t(`coach:patterns.${tag}.description`),
      answers: [
        { label: t('patterns.seeLesson'), icon: 'school', testID: 'lesson-first', onPress: () => teach(tag) },
        { label: t('patterns.trainAnyway'), kind: 'secondary', testID: 'puzzles-first', onPress: start },
      ],
    });
  };
  return (
    <Section label={t('patterns.label')} note={t('patterns.note')}>
      <MeterLines>
        {patterns.slice(0, shown).map((pattern) => (
          <PatternLine
            key={pattern.tag}
            pattern={pattern}
            onLesson={() => teach(pattern.tag)}
            onDrill={() => drill(pattern.tag)}
          />
        ))}
      </MeterLines>
      {shown < patterns.length && (
        <Button
          kind="secondary"
          label={t('patterns.showAll', { patterns: patterns.length })}
          testID="patterns-all"
          onPress={() => setShown(patterns.length)}
        />
      )}
      <AppText variant="micro" tone="inkSoft">
        {t('patterns.method', { puzzles: PUZZLES_JUDGED })}
      </AppText>
    </Section>
  );
}
