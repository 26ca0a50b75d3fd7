import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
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
import { boardOfStudy } from '../study/boardOfStudy';
import { studyNote } from '../study/studyNote';
import { useStudy } from '../study/useStudy';
import { useAutoNext } from '../useAutoNext';
import { useFlip } from '../useFlip';
import { useVoices } from '../voices';
import { AttemptFrame, type AttemptInWay } from './AttemptFrame';

interface Props extends AttemptInWay {
  readonly briefing: () => Note | undefined;
  readonly onGoOn: () => void;
}

/** An attempt and then its study, over one board that stays as it is. */
export function AttemptView({ briefing, onGoOn, ...inWay }: Props): ReactNode {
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

  // The note is worked out once the board is painted, and its marks are kept off any other position meanwhile.
  const { position } = board;
  const noted = useDeferredValue(
    useMemo(() => ({ study, play, briefing, position }), [study, play, briefing, position]),
  );
  const note = useMemo(
    () => (noted.study ? studyNote(voices, noted.study) : solvingNote(voices, noted.play, noted.briefing())),
    [voices, noted],
  );

  return (
    <BoardFirst
      board={
        <PositionBoard
          {...board}
          marks={noted.position === position ? note?.marks : undefined}
          result={resultOf(play)}
          isFlipped={isFlipped}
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
