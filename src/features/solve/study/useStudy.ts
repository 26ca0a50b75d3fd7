import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Ply } from '../../../chess/line';
import type { Move } from '../../../chess/move';
import { useApp } from '../../../state/useApp';
import { judge } from '../../../training/solving/judgement';
import {
  invite,
  lineToJudge,
  stepTo,
  type Study,
  tryMove,
  turnTo,
  withJudgement,
} from '../../../training/solving/study';
import { PAUSE_MS } from '../attempt/liveAttempt';
import { runInSlices } from './runInSlices';

export interface StudyActions {
  move(move: Move): void;
  stepTo(shown: number): void;
  stepBy(plies: number): void;
  turnTo(view: Study['view']): void;
  invite(): void;
}

/** Carries a study on from `first`, and answers the moves that are played in it. Another `first` starts anew. */
export function useStudy<First extends Study | undefined>(
  first: First,
): readonly [Study | First, StudyActions] {
  const clock = useApp((state) => state.clock);
  const [latest, setLatest] = useState<{ readonly first: Study; readonly study: Study }>();
  const study = latest && latest.first === first ? latest.study : first;

  const { change, actions } = useMemo(() => {
    const change = (event: (study: Study) => Study): void =>
      setLatest((known) => first && { first, study: event(known?.first === first ? known.study : first) });
    const actions: StudyActions = {
      move: (move) => change((now) => tryMove(now, move)),
      stepTo: (shown) => change((now) => stepTo(now, shown)),
      stepBy: (plies) => change((now) => stepTo(now, now.shown + plies)),
      turnTo: (view) => change((now) => turnTo(now, view)),
      invite: () => change(invite),
    };
    return { change, actions };
  }, [first]);

  const answer = useEffectEvent((line: readonly Ply[]) => {
    if (!study) return undefined;
    const pauseMs = line === study.own?.line ? PAUSE_MS.replying : 0;
    return runInSlices(judge(study, line), clock, pauseMs, (judgement) =>
      change((now) => withJudgement(now, line, judgement)),
    );
  });
  const unjudged = study && lineToJudge(study);
  useEffect(() => unjudged && answer(unjudged), [unjudged]);

  return [study, actions];
}
