import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { IconTile } from '../../../components/Tile';
import type { Routes } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useToday } from '../../../navigation/useToday';
import { useSkin } from '../../../theme/skin';
import { nextPuzzle } from '../../../training/next';
import type { PracticeSource } from '../../../training/practiceSource';
import { useStartPractice } from '../../practice/useStartPractice';
import type { Heading } from '../../solve/way';
import { lessonIds } from '../course/course';
import { isTask } from '../course/lesson';
import { isFirstStep } from '../firstSteps';
import { starsFor, starsOn } from '../standing';
import type { OpenLesson } from '../useLesson';
import { useLessonTitle } from '../useLessonTitle';
import { StarSummary } from './StarSummary';

type Props = Routes['Lesson'] & {
  readonly lesson: OpenLesson;
  readonly heading: Heading;
};

export function LessonSummary({ id, lesson, heading, isInCourse, onward }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const skin = useSkin();
  const navigation = useNavigation();
  const player = useShownPlayer();
  const startPractice = useStartPractice(player);
  const today = useToday();
  const titleOf = useLessonTitle();
  const whole = lesson.steps.filter(isTask).length;
  const stars = starsFor(lesson.missed.length);
  const ids = lessonIds();
  const next = isInCourse ? ids.at(ids.indexOf(id) + 1) : undefined;
  const source: PracticeSource = isFirstStep(id) ? { kind: 'atMyRating' } : { kind: 'pattern', tag: id };
  const offersPuzzles =
    (!isFirstStep(id) || id === 'readyForPuzzles') && nextPuzzle(player, source, today) !== undefined;
  return (
    <StarSummary
      heading={heading}
      stars={stars}
      caption={t('summary.score', { part: whole - lesson.missed.length, whole })}
      footer={
        <>
          {next && (
            <Button
              label={t('nextLesson', { title: titleOf(next) })}
              icon="play"
              testID="summary-next"
              onPress={() => navigation.dispatch(StackActions.replace('Lesson', { id: next, isInCourse }))}
            />
          )}
          <Button
            label={t(onward ? 'buttons.goOn' : 'common:done')}
            icon={onward ? 'play' : 'checkmark'}
            kind={next ? 'secondary' : 'primary'}
            testID="summary-done"
            onPress={() => navigation.dispatch(onward ?? StackActions.pop())}
          />
        </>
      }
    >
      <Section label={t('summary.whatNext')}>
        {offersPuzzles && (
          <Row
            leading={<IconTile icon="locate-outline" accent={skin.cardAccent.themes} />}
            title={t(isFirstStep(id) ? 'summary.catalogue' : 'summary.puzzles')}
            caption={t('summary.rated')}
            testID="summary-puzzles"
            onPress={() => startPractice(source)}
          />
        )}
        <Row
          leading={<IconTile icon="refresh" accent={skin.cardAccent.learn} />}
          title={t('summary.again')}
          caption={t(starsOn(player, id) < 3 ? 'summary.forThree' : 'summary.bestKept')}
          testID="summary-again"
          onPress={() => lesson.goTo({ at: 0, missed: [] })}
        />
      </Section>
    </StarSummary>
  );
}
