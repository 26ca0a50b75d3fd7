import { type ReactNode, useMemo } from 'react';
import type { Square } from '../../../chess/square';
import { usePlayer } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import type { Study } from '../../../training/solving/study';
import type { Note } from '../../coach/note';
import type { AttemptState, LiveAttempt } from '../attempt/liveAttempt';
import { SolvingPanel } from '../attempt/SolvingPanel';
import { TaskHeader } from '../attempt/TaskHeader';
import { Timer } from '../attempt/Timer';
import { BoardPlace } from '../frame/BoardFirst';
import { BoardScreen } from '../frame/BoardScreen';
import { ResultHeader } from '../study/ResultHeader';
import { statusShown } from '../study/StudyHeader';
import { StudyPanel } from '../study/StudyPanel';
import { useOpenLesson } from '../study/useOpenLesson';
import type { StudyActions } from '../study/useStudy';
import type { Heading } from '../way';

/** Its functions are called only once the board is painted. */
export interface AttemptInWay {
  readonly attempt: LiveAttempt;
  readonly isLesson: boolean;
  readonly heading: () => Heading;
  /** Under the study. */
  readonly buttons: (knowsSolution: boolean) => ReactNode;
}

interface Props extends AttemptInWay, AttemptState {
  readonly study: Study | undefined;
  readonly actions: StudyActions;
  readonly note: Note | undefined;
  readonly promotingOn: Square;
  readonly onFlip: () => void;
}

/** The header and the panel around the board: the task while an attempt lasts, and then its result. */
export function AttemptFrame(props: Props): ReactNode {
  const { attempt, isLesson, buttons, play, outcome, study, actions, note, promotingOn, onFlip } = props;
  const skin = useSkin();
  const openLesson = useOpenLesson();
  const hasClock = !usePlayer((player) => player.settings.hideFigures) && !isLesson;
  const heading = props.heading();
  const status = study && statusShown(study, play.stage === 'solved');
  const knowsSolution = study?.knowsSolution;
  // Finding what comes next may search the catalogue, so it is not done again at each step.
  const buttonRow = useMemo(
    () => knowsSolution !== undefined && buttons(knowsSolution),
    [buttons, knowsSolution],
  );

  return (
    <BoardScreen
      light={status && skin.status[status].ink}
      header={
        study && outcome ? (
          <ResultHeader
            heading={heading}
            study={study}
            outcome={outcome}
            isTimed={!isLesson}
            onFlip={onFlip}
          />
        ) : (
          <TaskHeader
            heading={heading}
            play={play}
            promotingOn={promotingOn}
            barEnd={hasClock && <Timer readMs={attempt.activeMs} />}
          />
        )
      }
      board={<BoardPlace />}
    >
      {study && note ? (
        <StudyPanel
          study={study}
          note={note}
          actions={actions}
          onPattern={isLesson ? undefined : openLesson}
        />
      ) : (
        <SolvingPanel attempt={attempt} note={note} onFlip={onFlip} />
      )}
      {buttonRow}
    </BoardScreen>
  );
}
