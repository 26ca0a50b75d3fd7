import { type ReactNode, useMemo } from 'react';
import { Board } from '../../../board/Board';
import { Color, opposite } from '../../../chess/piece';
import type { Square } from '../../../chess/square';
import type { Settings } from '../../../training/settings';
import { canTryDefence } from '../../../training/solving/study';
import { marksOf, offersIn } from '../boardContents';
import { type Session, type SessionState, shownPosition } from '../session';

interface Props {
  readonly session: Session;
  readonly state: SessionState;
  readonly settings: Settings;
  readonly squareSize: number;
  readonly onPromoting: (square: Square) => void;
}

export function SolveBoard({ session, state, settings, squareSize, onPromoting }: Props): ReactNode {
  const position = shownPosition(state);
  const canMove = state.study ? canTryDefence(state.study) : state.play.stage === 'thinking';
  const offers = useMemo(() => (canMove ? offersIn(position) : []), [canMove, position]);
  const marks = useMemo(() => marksOf(state), [state]);
  const side = settings.autoFlip ? state.play.solution[0].after.turn : Color.White;
  return (
    <Board
      pieces={position.board}
      offers={offers}
      marks={marks}
      bottom={state.isFlipped ? opposite(side) : side}
      squareSize={squareSize}
      coordinates={settings.coordinates}
      input={settings.input}
      onMove={session.move}
      onPromoting={onPromoting}
    />
  );
}
