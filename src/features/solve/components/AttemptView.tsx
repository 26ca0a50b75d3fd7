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
export function AttemptView({ attempt, heading, briefing, isLesson, buttons, onGoOn }: Props): ReactNode {
  const skin = useSkin();
  const voices = useVoices();
  const openLesson = useOpenLesson();
  const { autoNext, hideFigures } = usePlayer((player) => player.settings);
  const { problem } = attempt.open;
  const [isFlipped, flip] = useFlip(problem);
  const [promotingOn, setPromotingOn] = useState(NO_SQUARE);

  const live = useStore(attempt.state);
  const first = useMemo(() => live.outcome && beginStudy(problem, live.play), [problem, live]);
  const [liveStudy, actions] = useStudy(first);
  const now = useMemo(() => {
    const board = liveStudy ? boardOfStudy(liveStudy, actions) : boardOfAttempt(attempt, live.play);
    return { ...live, attempt, study: liveStudy, board };
  }, [attempt, live, liveStudy, actions]);
  // A player who starts to study the mate wants to stay.
  useAutoNext(autoNext && !isLesson && live.play.stage === 'solved' && liveStudy === first, onGoOn);

  // The board paints a move first, and the words about it follow. They never lag into another attempt.
  const lagging = useDeferredValue(now);
  const { play, outcome, study, board } = lagging.attempt === attempt ? lagging : now;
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
      light={status && skin.status[status].ink}
      header={
        study && outcome ? (
          <ResultHeader heading={heading} study={study} outcome={outcome} isTimed={!isLesson} onFlip={flip} />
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
          actions={actions}
          onPattern={isLesson ? undefined : openLesson}
        />
      ) : (
        <SolvingPanel attempt={attempt} note={note} onFlip={flip} />
      )}
      {buttonRow}
    </BoardScreen>
  );
}
