import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPuzzle, type Problem } from '../../../catalogue/puzzle';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useToday } from '../../../navigation/useToday';
import type { Attempt } from '../../../training/attempt';
import { replay } from '../../../training/solving/play';
import { beginStudy } from '../../../training/solving/study';
import { type Action, ButtonRow } from '../frame/ButtonRow';
import { StudyView } from '../study/StudyView';
import { useChangeFigure } from '../study/useChangeFigure';
import { useOpenLesson } from '../study/useOpenLesson';
import { useStudy } from '../study/useStudy';

interface Props {
  readonly attempts: readonly Attempt[];
  readonly problemOf: (attempt: Attempt) => Problem | undefined;
  /** Of the first to show. */
  readonly index: number;
  /** Follows the player's name above the title. */
  readonly context: string;
  readonly exit: Action;
}

/** Looks again at stored results, one after another, each with the move that was played. It writes nothing. */
export function SecondLook({ attempts, problemOf, index: firstIndex, context, exit }: Props): ReactNode {
  const { t } = useTranslation(['solve', 'common']);
  const formats = useFormats();
  const today = useToday();
  const openLesson = useOpenLesson();
  const [index, setIndex] = useState(firstIndex);
  const attempt = attempts[index];
  const problem = problemOf(attempt);
  if (!problem) throw new Error(`There is no problem ${attempt.puzzleId} to look at`);
  const [study, actions] = useStudy(
    useMemo(() => beginStudy(problem, replay(problem, attempt.wrongMove)), [problem, attempt]),
  );
  const isSolved = attempt.result === 'solved';
  const day = formats.day(attempt.endedAt, today);
  const recap = {
    isSolved,
    headline: t(isSolved ? 'common:status.solved' : 'result.solution'),
    caption: isSolved ? day : `${t('common:status.failed')} · ${day}`,
    time: stopwatchText(attempt.activeMs),
    figure: useChangeFigure(problem, attempt),
  };
  const back = { ...exit, testID: 'solve-back' };
  const next: Action = {
    label: t('next'),
    icon: 'arrow-forward',
    testID: 'solve-next',
    onPress: () => setIndex(index + 1),
  };
  const title = t(`placeInList.${isPuzzle(problem) ? 'puzzle' : 'exercise'}`, {
    number: index + 1,
    size: attempts.length,
  });
  return (
    <StudyView
      study={study}
      actions={actions}
      heading={{ context, title }}
      recap={recap}
      onPattern={openLesson}
    >
      {index + 1 < attempts.length ? <ButtonRow others={[back]} main={next} /> : <ButtonRow main={back} />}
    </StudyView>
  );
}
