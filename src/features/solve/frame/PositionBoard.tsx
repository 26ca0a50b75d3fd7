import { type ReactNode, useCallback, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Board } from '../../../board/Board';
import { bottomFor } from '../../../board/layout';
import type { Mark } from '../../../board/types';
import type { Ply } from '../../../chess/line';
import type { Move } from '../../../chess/move';
import { type Color, opposite } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import type { Square } from '../../../chess/square';
import { boardMoveOf, offersIn } from '../../../components/boardMoves';
import { marksOfPly } from '../../../components/plyMarks';
import { usePlayer } from '../../../state/useApp';
import { PositionInWords } from './PositionInWords';
import { useArrangement } from './useArrangement';
import { type BoardResult, useBoardFeedback } from './useBoardFeedback';

export interface PositionBoardProps {
  readonly position: Position;
  /** The move that led to the position. It is marked, and slides and sounds when it is new. */
  readonly lastPly?: Ply;
  /** Besides those of the last move and the check. */
  readonly marks?: readonly Mark[];
  /** The player's side, which is at the bottom if their settings say so. */
  readonly side: Color;
  readonly isFlipped?: boolean;
  /** Given while the side to move may move. */
  readonly onMove?: (move: Move) => void;
  /** Told a frame before `onMove`. */
  readonly onChoose?: (move: Move) => void;
  /** Offered in place of the legal moves. */
  readonly moves?: readonly Move[];
  /** The other side is about to move. The player may already take up a piece. */
  readonly isWaiting?: boolean;
  /** Is heard and felt when it arrives. */
  readonly result?: BoardResult;
  readonly onPromoting?: (square: Square) => void;
  /** An `UpcomingBoard`. */
  readonly upcoming?: ReactNode;
}

/** Any position, with the rules of chess and the player's settings, at the size that the window gives. */
export function PositionBoard(props: PositionBoardProps): ReactNode {
  const { position, lastPly, marks, side, isFlipped, onMove, moves, isWaiting, result, onPromoting } = props;
  const { autoFlip, coordinates, input } = usePlayer((player) => player.settings);
  const { squareSize } = useArrangement();
  const expectOwnMove = useBoardFeedback(lastPly, result);
  const canMove = onMove !== undefined;
  const offers = useMemo(() => (canMove ? offersIn(position, moves) : []), [canMove, position, moves]);
  const lastMove = useMemo(() => lastPly && boardMoveOf(lastPly), [lastPly]);
  const allMarks = useMemo(() => {
    const isMarkedWrong = marks?.some(({ kind }) => kind === 'wrong');
    return [...(lastPly && !isMarkedWrong ? marksOfPly(lastPly) : []), ...(marks ?? [])];
  }, [lastPly, marks]);
  const play = useCallback(
    (move: Move) => {
      expectOwnMove();
      onMove?.(move);
    },
    [expectOwnMove, onMove],
  );
  const bottom = bottomFor(side, autoFlip);
  return (
    <View>
      <PositionInWords position={useDeferredValue(position)} />
      <Board
        pieces={position.board}
        lastMove={lastMove}
        offers={offers}
        waitingSide={isWaiting ? opposite(position.turn) : undefined}
        marks={allMarks}
        bottom={isFlipped ? opposite(bottom) : bottom}
        squareSize={squareSize}
        coordinates={coordinates}
        input={input}
        onChoose={props.onChoose}
        onMove={play}
        onPromoting={onPromoting}
      />
      {props.upcoming}
    </View>
  );
}
