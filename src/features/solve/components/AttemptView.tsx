import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { NO_SQUARE } from '../../../chess/square';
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
import { statusShown, StudyHeader } from '../study/StudyHeader';
import { studyNote } from '../study/studyNote';
import { StudyPanel } from '../study/StudyPanel';
import { useRecap } from '../study/useRecap';
import { useStudy } from '../study/useStudy';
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
export function AttemptView({ attempt, heading, briefing, isLesson, buttons }: Props): ReactNode {
  const skin = useSkin();
  const voices = useVoices();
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

  // The board paints a move first, and the words about it follow. They never lag into another attempt.
  const lagging = useDeferredValue(now);
  const { play, outcome, study, board } = lagging.attempt === attempt ? lagging : now;
  const note = useMemo(
    () => (study ? studyNote(voices, study) : solvingNote(voices, play, briefing)),
    [voices, study, play, briefing],
  );
  const recap = useRecap(problem, outcome, !isLesson);
  const status = study && recap && statusShown(study, recap);
  const knowsSolution = study?.knowsSolution;
  const buttonRow = useMemo(
    () => knowsSolution !== undefined && buttons(knowsSolution),
    [buttons, knowsSolution],
  );
  const timer = useMemo(() => !isLesson && <Timer readMs={attempt.activeMs} />, [isLesson, attempt]);

  return (
    <BoardScreen
      light={status && skin.status[status].ink}
      header={
        study && recap ? (
          <StudyHeader heading={heading} study={study} recap={recap} onFlip={flip} />
        ) : (
          <TaskHeader heading={heading} play={play} promotingOn={promotingOn} controls={timer} />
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
        <StudyPanel study={study} note={note} actions={actions} />
      ) : (
        <SolvingPanel attempt={attempt} note={note} onFlip={flip} />
      )}
      {buttonRow}
    </BoardScreen>
  );
}
