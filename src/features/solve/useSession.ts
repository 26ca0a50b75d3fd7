import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Puzzle } from '../../catalogue/puzzle';
import { useActions, useApp } from '../../state/useApp';
import { Session } from './session';

type Mode = { readonly kind: 'practice' | 'review' } | { readonly kind: 'test'; readonly testId: string };

/** The session on the board, and a way to replace it with a new one on the same screen. */
export function useSession(
  firstPuzzle: Puzzle | undefined,
  mode: Mode,
): readonly [Session, (puzzle: Puzzle) => void] {
  const { beginAttempt, recordAttempt, rememberPuzzle } = useActions();
  const clock = useApp((state) => state.clock);
  const sessionOn = (puzzle: Puzzle | undefined): Session => {
    if (!puzzle) throw new Error('There is no puzzle to open');
    if (mode.kind === 'review') return new Session(puzzle, clock);
    const ticket = beginAttempt(puzzle, mode.kind === 'test' ? mode.testId : undefined);
    return new Session(puzzle, clock, { ticket, record: (ending) => recordAttempt(ticket, ending) });
  };
  const [session, setSession] = useState(() => sessionOn(firstPuzzle));

  useEffect(() => {
    if (mode.kind === 'practice') rememberPuzzle(session.puzzle);
    session.start();
    const foreground = AppState.addEventListener('change', (state) =>
      session.setForeground(state === 'active'),
    );
    return () => {
      foreground.remove();
      session.leave();
    };
  }, [session, mode.kind, rememberPuzzle]);

  return [session, (puzzle) => setSession(sessionOn(puzzle))];
}
