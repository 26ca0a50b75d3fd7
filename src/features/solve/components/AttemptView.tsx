import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { NO_SQUARE } from '../../../chess/square';
import { usePlayer } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { resultOf } from '../../../training/solving/play';
import { beginStudy } from '../../../training/solving/study';
import type { Note } from '../../coach/note';
import { boardOfAttempt } from '../attempt/boardOfAttempt';
import type { LiveAttempt } from '../attempt/liveAttempt';
import { solvingNote } from '../attempt/solvingNote';
import { SolvingPanel } from '../attempt/SolvingPanel';
import { TaskHeader } from '../attempt/TaskHeader';
import { Timer } from '../attempt/Timer';
import { BoardScreen } from '../frame/BoardScreen';
import { PositionBoard } from '../frame/PositionBoard';
import { boardOfStudy } from '../study/boardOfStudy';
import { ResultHeader } from '../study/ResultHeader';
import { statusShown } from '../study/StudyHeader';
import { studyNote } from '../study/studyNote';
import { StudyPanel } from '../study/StudyPanel';
import { useOpenLesson } from '../study/useOpenLesson';
import { useStudy } from '../study/useStudy';
import { useAutoNext } from '../useAutoNext';
import { useFlip } from '../useFlip';
import { useVoices } from '../voices';
import type { Heading } from '../way';

interface Props {
  readonly attempt: LiveAttempt;
  readonly heading: Heading;
  readonly briefing: Note | undefined;
  readonly isLesson: boolean;
  /** Under the study. */
  readonly buttons: (knowsSolution: boolean) => ReactNode;
  readonly onGoOn: () => void;
}

/** An attempt and then its study, over one board that stays as it is. */
export function AttemptView(props: Props): ReactNode {
  const { isLesson, onGoOn } = props;
  const skin = useSkin();
  const voices = useVoices();
  const openLesson = useOpenLesson();
  const { autoNext, hideFigures } = usePlayer((player) => player.settings);
  const { problem } = props.attempt.open;
  const [isFlipped, flip] = useFlip(problem);
  const [promotingOn, setPromotingOn] = useState(NO_SQUARE);

  const live = useStore(props.attempt.state);
  const first = useMemo(() => live.outcome && beginStudy(problem, live.play), [problem, live]);
  const [liveStudy, actions] = useStudy(first);
  const now = useMemo(() => {
    const board = liveStudy ? boardOfStudy(liveStudy, actions) : boardOfAttempt(props.attempt, live.play);
    return { ...props, ...live, study: liveStudy, board, actions, flip };
  }, [props, live, liveStudy, actions, flip]);
  // A player who starts to study the mate wants to stay.
  useAutoNext(autoNext && !isLesson && live.play.stage === 'solved' && liveStudy === first, onGoOn);

  // The board paints first, and the words about it follow. Those of the last attempt are hidden meanwhile.
  const told = useDeferredValue(now);
  const { attempt, heading, briefing, buttons, play, outcome, study, board } = told;
  const note = useMemo(
    () => (study ? studyNote(voices, study) : solvingNote(voices, play, briefing)),
    [voices, study, play, briefing],
  );
  const status = study && statusShown(study, play.stage === 'solved');
  const knowsSolution = study?.knowsSolution;
  const buttonRow = useMemo(
    () => knowsSolution !== undefined && buttons(knowsSolution),
    [buttons, knowsSolution],
  );
  const hasClock = !isLesson && !hideFigures;
  const timer = useMemo(() => hasClock && <Timer readMs={attempt.activeMs} />, [hasClock, attempt]);

  return (
    <BoardScreen
      showsOnlyBoard={attempt !== now.attempt}
      light={status && skin.status[status].ink}
      header={
        study && outcome ? (
          <ResultHeader
            heading={heading}
            study={study}
            outcome={outcome}
            isTimed={!isLesson}
            onFlip={told.flip}
          />
        ) : (
          <TaskHeader heading={heading} play={play} promotingOn={promotingOn} barEnd={timer} />
        )
      }
      board={
        <PositionBoard
          {...now.board}
          marks={board.position === now.board.position ? note?.marks : undefined}
          result={resultOf(live.play)}
          isFlipped={isFlipped}
          onPromoting={setPromotingOn}
        />
      }
    >
      {study && note ? (
        <StudyPanel
          study={study}
          note={note}
          actions={told.actions}
          onPattern={isLesson ? undefined : openLesson}
        />
      ) : (
        <SolvingPanel attempt={attempt} note={note} onFlip={told.flip} />
      )}
      {buttonRow}
    </BoardScreen>
  );
}
