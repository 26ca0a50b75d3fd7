import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Puzzle } from '../../catalogue/puzzle';
import type { AppStore } from '../../state/appStore';
import { useActions, useAppStore } from '../../state/useApp';
import type { PracticeSource } from '../../training/practiceSource';
import { Session } from './session';

type Mode =
  | { readonly kind: 'practice'; readonly source: PracticeSource }
  | { readonly kind: 'review' }
  | { readonly kind: 'test'; readonly testId: string };

/** Outside the hook, where `record` would hold on to the session before it, and that one to its own. */
function sessionOn(puzzle: Puzzle | undefined, mode: Mode, store: AppStore): Session {
  if (!puzzle) throw new Error('There is no puzzle to open');
  const { actions, clock } = store.getState();
  if (mode.kind === 'review') return new Session(puzzle, clock);
  const ticket = actions.beginAttempt(puzzle, {
    rated: true,
    hints: mode.kind !== 'test',
    runId: mode.kind === 'test' ? mode.testId : undefined,
  });
  return new Session(puzzle, clock, { ticket, record: (ending) => actions.recordAttempt(ticket, ending) });
}

/** The session on the board, and a way to replace it with a new one on the same screen. */
export function useSession(
  firstPuzzle: Puzzle | undefined,
  mode: Mode,
): readonly [Session, (puzzle: Puzzle) => void] {
  const store = useAppStore();
  const { rememberPuzzle } = useActions();
  const [session, setSession] = useState(() => sessionOn(firstPuzzle, mode, store));
  const source = mode.kind === 'practice' ? mode.source : undefined;

  useEffect(() => {
    if (source) rememberPuzzle(session.puzzle, source);
    session.start();
    const foreground = AppState.addEventListener('change', (state) =>
      session.setForeground(state === 'active'),
    );
    return () => {
      foreground.remove();
      session.leave();
    };
  }, [session, source, rememberPuzzle]);

  return [session, (puzzle) => setSession(sessionOn(puzzle, mode, store))];
}
