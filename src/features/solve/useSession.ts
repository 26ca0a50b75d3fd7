import type { Puzzle } from '../../catalogue/puzzle';
import type { PracticeSource } from '../../training/practiceSource';

export interface Session {
  readonly puzzle: Puzzle;
  readonly source: PracticeSource;
}

export function useSession(
  puzzle: Puzzle | undefined,
  { source }: { kind: 'practice'; source: PracticeSource },
): readonly [Session, (puzzle: Puzzle) => void] {
  if (!puzzle) throw new Error('There is no puzzle to open');
  return [{ puzzle, source }, () => {}];
}
