import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Color, COLOR_NAMES, colorOf, makePiece, type Piece, Role, roleOf } from '../chess/piece';
import { SQUARES } from '../chess/square';
import { frameOf, PLACE_FRAMES } from './frames';
import type { BoardLayout } from './layout';
import { PieceIcon } from './PieceIcon';
import type { Scene } from './scene';

/** Indexed by role. */
const MEN_AT_THE_START = [0, 8, 2, 2, 2, 1, 1];
const FULL_SET = Object.values(Color).flatMap((color) =>
  Object.values(Role).map((role) => [makePiece(color, role), MEN_AT_THE_START[role]] as const),
);

interface PieceProps {
  readonly piece: Piece;
  readonly size: number;
}

export const BoardPiece = memo(function BoardPiece({ piece, size }: PieceProps): ReactNode {
  return <PieceIcon role={roleOf(piece)} paint={COLOR_NAMES[colorOf(piece)]} size={size} />;
});

const RestingPiece = memo(function RestingPiece({
  frame,
  isAway,
  ...piece
}: PieceProps & { readonly frame: ViewStyle; readonly isAway: boolean }): ReactNode {
  return (
    <View style={[frame, isAway && styles.away]} collapsable={false}>
      <BoardPiece {...piece} />
    </View>
  );
});

interface Props {
  readonly scene: Scene;
  readonly layout: BoardLayout;
}

/**
 * Each piece is a small drawing of its own, known as "the second white rook" and so on. Those that a position
 * lacks wait unseen, so the next one only shifts the drawings about.
 */
export const RestingPieces = memo(function RestingPieces({ scene, layout }: Props): ReactNode {
  const { pieces, slides, selected } = scene;
  const hasSpares = useDeferredValue(true, false);
  const drawings: { key: number; piece: Piece; frame: ViewStyle; isAway: boolean }[] = [];
  const counts: number[] = [];
  const draw = (piece: Piece, frame: ViewStyle, isAway: boolean): void => {
    counts[piece] = (counts[piece] ?? 0) + 1;
    drawings.push({ key: piece * 64 + counts[piece], piece, frame, isAway });
  };
  for (const square of SQUARES) {
    if (pieces[square] === 0) continue;
    const slide = slides.find(({ to }) => to === square);
    const frame = frameOf(square, layout.bottom);
    if (slide?.captured) draw(slide.captured, frame, false);
    draw(pieces[square], frame, slide !== undefined || square === selected);
  }
  if (hasSpares) {
    for (const [piece, count] of FULL_SET)
      while ((counts[piece] ?? 0) < count) draw(piece, PLACE_FRAMES[0], true);
  }
  // A view that changes its turn among the others is detached, and Android then paints it again.
  return drawings
    .sort((first, second) => first.key - second.key)
    .map(({ key, ...drawing }) => <RestingPiece key={key} {...drawing} size={layout.squareSize} />);
});

const styles = StyleSheet.create({
  away: { opacity: 0 },
});
