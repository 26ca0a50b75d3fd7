import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Color, COLOR_NAMES, colorOf, roleOf } from '../chess/piece';
import { isLightSquare, type Square, SQUARES } from '../chess/square';
import { boardColors } from '../theme/tokens';
import { boxAround, cornerOf, UNIT, viewBoxAround } from './layout';
import { PieceShapes } from './PieceShapes';
import type { Mark, Pieces, Span } from './types';
import { RING_WIDTH, washesOf } from './washes';

function outlineOf(square: Square, bottom: Color, inset = 0): string {
  const { x, y } = cornerOf(square, { squareSize: UNIT, bottom });
  const side = UNIT - 2 * inset;
  return `M${x + inset} ${y + inset}h${side}v${side}h${-side}z`;
}

const UNCROPPED: Span = { from: 0, to: 63 };
const WHOLE_BOARD = `M0 0H${UNIT * 8}V${UNIT * 8}H0z`;
// The pattern is the same from either side.
const DARK_SQUARES = SQUARES.map((square) =>
  isLightSquare(square) ? '' : outlineOf(square, Color.White),
).join('');

interface Props {
  readonly pieces?: Pieces;
  /** Only the colours of squares are drawn, not arrows or badges. */
  readonly marks?: readonly Mark[];
  readonly bottom?: Color;
  /** The width. The height follows from the part that is shown. */
  readonly size: number;
  /** Two opposite corners of the part to show. */
  readonly crop?: Span;
}

/** A picture that never changes, in one SVG of a dozen paths. */
export const Diagram = memo(function Diagram(props: Props): ReactNode {
  const { pieces = [], marks = [], bottom = Color.White, size, crop = UNCROPPED } = props;
  const layout = { squareSize: UNIT, bottom };
  const corners = [crop.from, crop.to];
  const { width, height } = boxAround(corners, layout);
  return (
    <Svg width={size} height={(size * height) / width} viewBox={viewBoxAround(corners, bottom)} aria-hidden>
      <Path d={WHOLE_BOARD} fill={boardColors.lightSquare} />
      <Path d={DARK_SQUARES} fill={boardColors.darkSquare} />
      {washesOf(marks).map(({ square, fill, ring }, index) => (
        <Path
          key={index}
          d={outlineOf(square, bottom, ring ? (RING_WIDTH * UNIT) / 2 : 0)}
          fill={fill}
          stroke={ring}
          strokeWidth={RING_WIDTH * UNIT}
        />
      ))}
      {COLOR_NAMES.map((paint, color) => {
        const side = SQUARES.filter((square) => pieces[square] && colorOf(pieces[square]) === color).map(
          (square) => ({ role: roleOf(pieces[square]), ...cornerOf(square, layout) }),
        );
        return side.length > 0 && <PieceShapes key={paint} paint={paint} pieces={side} />;
      })}
    </Svg>
  );
});
