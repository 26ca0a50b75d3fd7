import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { mateLength, type Problem, solverOf } from '../../../catalogue/puzzle';
import { startPlay } from '../../../training/solving/play';
import { beginStudy } from '../../../training/solving/study';
import type { Note } from '../../coach/note';
import { type Action, ButtonRow } from '../frame/ButtonRow';
import { useMateFigure } from '../frame/useMateFigure';
import { StudyView } from '../study/StudyView';
import { useStudy } from '../study/useStudy';
import type { Heading } from '../way';

interface Props {
  readonly problem: Problem;
  readonly heading: Heading;
  readonly headline: string;
  /** Said before the first move. */
  readonly opening: Note;
  /** The button at the mate. */
  readonly ending: Action;
}

/** A worked example: the solution, one move and its note at a time. */
export function Walkthrough({ problem, heading, headline, opening, ending }: Props): ReactNode {
  const { t } = useTranslation(['solve', 'common']);
  const [study, actions] = useStudy(useMemo(() => beginStudy(problem, startPlay(problem)), [problem]));
  const figure = useMateFigure(mateLength(problem));
  const { own, shown, solution } = study;
  const goOn = (): Action => {
    if (own)
      return {
        label: t('moves.backTo.solution'),
        icon: 'arrow-undo-outline',
        testID: 'example-return',
        onPress: () => actions.turnTo('solution'),
      };
    return shown < solution.length
      ? { label: t('moves.next'), testID: 'example-step', onPress: () => actions.stepBy(1) }
      : ending;
  };
  return (
    <StudyView
      study={study}
      actions={actions}
      heading={heading}
      recap={{ headline, isSolved: false, caption: t(`common:toMove.${solverOf(problem)}`), figure }}
      note={shown === 1 && !own && !study.isInvited ? opening : undefined}
    >
      <ButtonRow main={{ icon: 'arrow-forward', testID: 'solve-next', ...goOn() }} />
    </StudyView>
  );
}
