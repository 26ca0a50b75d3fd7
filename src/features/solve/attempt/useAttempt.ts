import { useNavigation } from '@react-navigation/native';
import { type Dispatch, type SetStateAction, useEffect, useRef, useState } from 'react';
import type { Problem } from '../../../catalogue/puzzle';
import { isInSight, watchSight } from '../../../device/sight';
import type { AppState } from '../../../state/liveState';
import { useLiveState } from '../../../state/useApp';
import { type Attempt, hasResult } from '../../../training/attempt';
import type { Ending, Outcome, Rules } from '../../../training/scoring';
import { LiveAttempt, type Pauses } from './liveAttempt';

interface Attempts<Served extends Problem> {
  readonly attempt: LiveAttempt;
  readonly problem: Served;
  /** Those that came to a result on this screen, oldest first. */
  readonly made: readonly Attempt[];
  /** Ends the attempt on the board, and begins one in its place. */
  begin(problem: Served): void;
}

/** Outside the hook, where `record` would hold on to the attempt before it, and that one to its own. */
function attemptAt(
  problem: Problem,
  rules: Rules,
  pauses: Pauses | undefined,
  { actions, clock }: Pick<AppState, 'actions' | 'clock'>,
  setMade: Dispatch<SetStateAction<readonly Attempt[]>>,
): LiveAttempt {
  const open = actions.beginAttempt(problem, rules);
  const record = (ending: Ending): Outcome => {
    const outcome = actions.recordAttempt(open, ending);
    if (hasResult(outcome.attempt)) setMade((made) => [...made, outcome.attempt]);
    return outcome;
  };
  return new LiveAttempt(open, clock, record, pauses);
}

/** One attempt after another on a screen. Only the player's leaving ends one: an effect merely pauses it. */
export function useAttempt<Served extends Problem>(
  first: Served | undefined,
  rules: Rules,
  pauses?: Pauses,
): Attempts<Served> {
  const app = useLiveState();
  const navigation = useNavigation();
  const [made, setMade] = useState<readonly Attempt[]>([]);
  const [{ attempt, problem }, setOnBoard] = useState(() => {
    if (!first) throw new Error('There is no problem to open');
    return { problem: first, attempt: attemptAt(first, rules, pauses, app.getState(), setMade) };
  });

  useEffect(() => {
    const watch = (): void => attempt.setWatched(isInSight() && navigation.isFocused());
    const stops = [
      watchSight(watch),
      navigation.addListener('focus', watch),
      navigation.addListener('blur', watch),
      navigation.addListener('beforeRemove', () => attempt.abandon()),
    ];
    watch();
    return () => {
      stops.forEach((stop) => stop());
      attempt.setWatched(false);
    };
  }, [attempt, navigation]);

  // Retry and Next stay on the screen for a moment after their tap, and a second one must begin nothing.
  const replaced = useRef<LiveAttempt>(undefined);
  const begin = (next: Served): void => {
    if (replaced.current === attempt) return;
    replaced.current = attempt;
    attempt.abandon();
    setOnBoard({ problem: next, attempt: attemptAt(next, rules, pauses, app.getState(), setMade) });
  };
  return { attempt, problem, made, begin };
}
