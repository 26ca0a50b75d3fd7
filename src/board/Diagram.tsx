import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type Color, COLOR_NAMES, colorOf, roleOf } from '../chess/piece';
import { isLightSquare, type Square, SQUARES } from '../chess/square';
import { boardColors } from '../theme/tokens';
import { BOARD_VIEW_BOX, cornerOf, UNIT } from './layout';
import { PieceShapes, type PlacedRole } from './PieceShapes';
import type { Mark, Pieces } from './types';

const RING_WIDTH = 6;
const BANDS = [0, 16, 32, 48].map((first) => SQUARES.slice(first, first + 16));

function outlineOf(square: Square, bottom: Color, inset = 0): string {
  const { x, y } = cornerOf(square, { squareSize: UNIT, bottom });
  const side = UNIT - 2 * inset;
  return `M${x + inset} ${y + inset}h${side}v${side}h${-side}z`;
}

const WHOLE_BOARD = `M0 0H${UNIT * 8}V${UNIT * 8}H0z`;
// The pattern is the same from either side.
const DARK_SQUARES = SQUARES.map((square) => (isLightSquare(square) ? '' : outlineOf(square, 0))).join('');

const WASHES: Partial<Record<Mark['kind'], { onLight: string; onDark?: string; ring?: string }>> = {
  lastMove: { onLight: boardColors.lastMoveOnLight, onDark: boardColors.lastMoveOnDark },
  check: { onLight: boardColors.matedKing },
  wrong: { onLight: boardColors.coveredWash, ring: boardColors.wrongArrow },
  covered: { onLight: boardColors.coveredWash, ring: boardColors.coveredRing },
  hint: { onLight: boardColors.hintWash, ring: boardColors.hintRing },
};

function Wash({ mark, bottom }: { readonly mark: Mark; readonly bottom: Color }): ReactNode {
  const wash = WASHES[mark.kind];
  if (!wash || mark.kind === 'arrow') return null;
  return (
    <Path
      d={outlineOf(mark.square, bottom, wash.ring ? RING_WIDTH / 2 : 0)}
      fill={isLightSquare(mark.square) ? wash.onLight : (wash.onDark ?? wash.onLight)}
      stroke={wash.ring}
      strokeWidth={RING_WIDTH}
    />
  );
}

interface BandProps {
  readonly first: Square;
  /** A character for each square's piece, so that an unchanged band compares equal. */
  readonly contents: string;
  readonly bottom: Color;
}

/** The pieces on two ranks. A move redraws only the bands that it touches. */
const Band = memo(function Band({ first, contents, bottom }: BandProps): ReactNode {
  const sides: PlacedRole[][] = [[], []];
  for (let offset = 0; offset < contents.length; offset++) {
    const piece = contents.charCodeAt(offset);
    const corner = cornerOf(first + offset, { squareSize: UNIT, bottom });
    if (piece !== 0) sides[colorOf(piece)].push({ role: roleOf(piece), ...corner });
  }
  return sides.map(
    (side, color) => side.length > 0 && <PieceShapes key={color} paint={COLOR_NAMES[color]} pieces={side} />,
  );
});

export interface DiagramProps {
  readonly pieces: Pieces;
  readonly marks: readonly Mark[];
  readonly bottom: Color;
  readonly size: number;
}

/** A still position: the squares, their highlights and the pieces. */
export const Diagram = memo(function Diagram({ pieces, marks, bottom, size }: DiagramProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={BOARD_VIEW_BOX} aria-hidden>
      <Path d={WHOLE_BOARD} fill={boardColors.lightSquare} />
      <Path d={DARK_SQUARES} fill={boardColors.darkSquare} />
      {marks.map((mark, index) => (
        <Wash key={index} mark={mark} bottom={bottom} />
      ))}
      {BANDS.map((squares) => (
        <Band
          key={squares[0]}
          first={squares[0]}
          contents={String.fromCharCode(...squares.map((square) => pieces[square]))}
          bottom={bottom}
        />
      ))}
    </Svg>
  );
});
