import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { NO_SQUARE } from '../../../chess/square';
import { usePlayer } from '../../../state/useApp';
import { resultOf } from '../../../training/solving/play';
import { beginStudy } from '../../../training/solving/study';
import type { Note } from '../../coach/note';
import { boardOfAttempt } from '../attempt/boardOfAttempt';
import { solvingNote } from '../attempt/solvingNote';
import { BoardFirst } from '../frame/BoardFirst';
import { PositionBoard } from '../frame/PositionBoard';
import { useLaggingNote } from '../frame/useLaggingNote';
import { boardOfStudy } from '../study/boardOfStudy';
import { studyNote } from '../study/studyNote';
import { useStudy } from '../study/useStudy';
import { useAutoNext } from '../useAutoNext';
import { useFlip } from '../useFlip';
import { useVoices } from '../voices';
import { AttemptFrame, type AttemptInWay } from './AttemptFrame';

interface Props extends AttemptInWay {
  readonly briefing: () => Note | undefined;
  /** An `UpcomingBoard`. */
  readonly upcoming: ReactNode;
  readonly onGoOn: () => void;
}

/** An attempt and then its study, over one board that stays as it is. */
export function AttemptView({ briefing, upcoming, onGoOn, ...inWay }: Props): ReactNode {
  const { attempt, isLesson } = inWay;
  const { problem } = attempt.open;
  const voices = useVoices();
  const autoNext = usePlayer((player) => player.settings.autoNext);
  const [isFlipped, flip] = useFlip(problem);
  const [promotingOn, setPromotingOn] = useState(NO_SQUARE);

  const { play, outcome } = useStore(attempt.state);
  const first = useMemo(() => outcome && beginStudy(problem, play), [problem, play, outcome]);
  const [study, actions] = useStudy(first);
  const board = study ? boardOfStudy(study, actions) : boardOfAttempt(attempt, play);
  // A player who starts to study the mate wants to stay.
  useAutoNext(autoNext && !isLesson && play.stage === 'solved' && study === first, onGoOn);

  const { note, marks } = useLaggingNote(
    board.position,
    useCallback(
      () => (study ? studyNote(voices, study) : solvingNote(voices, play, briefing())),
      [voices, study, play, briefing],
    ),
  );

  return (
    <BoardFirst
      board={
        <PositionBoard
          {...board}
          marks={marks}
          result={resultOf(play)}
          isFlipped={isFlipped}
          upcoming={upcoming}
          onPromoting={setPromotingOn}
        />
      }
    >
      <AttemptFrame
        {...inWay}
        play={play}
        outcome={outcome}
        study={study}
        actions={actions}
        note={note}
        promotingOn={promotingOn}
        onFlip={flip}
      />
    </BoardFirst>
  );
}
