import { useEffect, useState } from 'react';
import { loadEndingTable } from '../../catalogue/endingTables';
import type { EndingId } from '../../chess/endings/material';
import { finishOf, playRound } from '../../chess/endings/round';
import { chooserWith, setUpEnding } from '../../chess/endings/setUp';
import { formatFen } from '../../chess/fen';
import type { Move } from '../../chess/move';
import { useActions, useApp } from '../../state/useApp';
import type { OpenAttempt } from '../../training/scoring';
import { withStars } from '../learn/standing';
import { PAUSE_MS } from '../solve/attempt/liveAttempt';
import { type Chase, chaseFrom, shownPosition, withHint, withRound, withTakeBack } from './chase';
import { lessonIdOf, meritOf } from './merit';

export interface OpenChase {
  readonly chase: Chase;
  play(move: Move): void;
  takeBack(): void;
  askHint(): void;
  startAfresh(): void;
}

/** As with a puzzle, a position's first finish is its one result. A mate after a take-back still earns stars. */
export function useChase(id: EndingId): OpenChase {
  const { beginAttempt, recordAttempt, savePart } = useActions();
  const choose = chooserWith(useApp((state) => state.random));
  const setUp = (): { attempt: OpenAttempt; chase: Chase } => {
    const start = setUpEnding(loadEndingTable, id, choose);
    const problem = { id: lessonIdOf(id), fen: formatFen(start), moves: [], difficulty: 0 };
    return { attempt: beginAttempt(problem, { rated: false, hints: true }), chase: chaseFrom(start) };
  };
  const [{ attempt, chase }, setInHand] = useState(setUp);
  const change = (update: (known: Chase) => Chase): void =>
    setInHand((known) => ({ ...known, chase: update(known.chase) }));

  useEffect(() => {
    if (!chase.isReplyHidden) return;
    const pause = setTimeout(
      () => change((known) => (known === chase ? { ...chase, isReplyHidden: false } : known)),
      PAUSE_MS.replying,
    );
    return () => clearTimeout(pause);
  }, [chase]);

  const play = (move: Move): void => {
    const round = playRound(loadEndingTable, shownPosition(chase), move, choose);
    const played = withRound(chase, round);
    const finish = finishOf(round);
    setInHand({ attempt, chase: played });
    if (finish === 'mate')
      savePart('lessons', (lessons) => withStars(lessons, lessonIdOf(id), meritOf(played, id)));
    if (finish)
      recordAttempt(attempt, {
        result: finish === 'mate' ? 'solved' : 'failed',
        activeMs: 0,
        hinted: chase.aids > 0,
      });
  };
  return {
    chase,
    play,
    takeBack: () => change(withTakeBack),
    askHint: () => change(withHint),
    startAfresh: () => setInHand(setUp()),
  };
}
