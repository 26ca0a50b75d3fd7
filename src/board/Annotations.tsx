import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Color, Role } from '../chess/piece';
import type { Square } from '../chess/square';
import { boardColors } from '../theme/tokens';
import type { DiagramProps } from './Diagram';
import { BOARD_VIEW_BOX, cornerOf, type Point, UNIT } from './layout';
import { PieceShapes } from './PieceShapes';

const GLYPHS = {
  blocked: 'M-18 -18L18 18M18 -18L-18 18',
  pinned: 'M-12 -26H12M-8 -24V-4L-18 8H18L8 -4V-24M0 8V30',
};
const BADGES = {
  alone: [{ x: 0, y: 0, scale: 0.56 }],
  pair: [
    { x: -17, y: -17, scale: 0.46 },
    { x: 17, y: 17, scale: 0.46 },
  ],
  besidePiece: [
    { x: 29, y: -29, scale: 0.38 },
    { x: -29, y: -29, scale: 0.38 },
  ],
  blocked: { x: 31, y: -31, scale: 0.32 },
  pinned: { x: -29, y: -29, scale: 0.38 },
};

function Badge({
  x,
  y,
  scale,
  children,
}: Point & { readonly scale: number; readonly children: ReactNode }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={50} fill={boardColors.coverBadge} stroke={boardColors.onCoverBadge} strokeWidth={5} />
      {children}
    </G>
  );
}

function CoverBadges({
  roles,
  occupied,
}: {
  readonly roles: readonly Role[];
  readonly occupied: boolean;
}): ReactNode {
  const onEmpty = roles.length > 1 ? BADGES.pair : BADGES.alone;
  return (occupied ? BADGES.besidePiece : onEmpty).slice(0, roles.length).map((place, index) => (
    <Badge key={index} {...place}>
      <PieceShapes paint="onDark" pieces={[{ role: roles[index], x: -50, y: -52 }]} transform="scale(0.76)" />
    </Badge>
  ));
}

function Arrow({
  from,
  to,
  color,
}: {
  readonly from: Point;
  readonly to: Point;
  readonly color: string;
}): ReactNode {
  // It stops short of the centre, to leave the piece there in view.
  const tip = Math.hypot(to.x - from.x, to.y - from.y) - 14;
  const neck = tip - 38;
  const degrees = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return (
    <Path
      d={`M18 -8H${neck}V-25L${tip} 0L${neck} 25V8H18A8 8 0 0 1 18 -8z`}
      transform={`translate(${from.x} ${from.y}) rotate(${degrees})`}
      fill={color}
      stroke={boardColors.arrowEdge}
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
  );
}

function centreOf(square: Square, bottom: Color): Point {
  const { x, y } = cornerOf(square, { squareSize: UNIT, bottom });
  return { x: x + UNIT / 2, y: y + UNIT / 2 };
}

/** The marks that lie over the pieces: arrows and badges. */
export const Annotations = memo(function Annotations({
  pieces,
  marks,
  bottom,
  size,
}: DiagramProps): ReactNode {
  // A move is painted first, and its annotations follow.
  if (useDeferredValue(pieces) !== pieces) return null;
  const drawn = marks.flatMap((mark, index) => {
    if (mark.kind === 'arrow') {
      return (
        <Arrow
          key={index}
          from={centreOf(mark.from, bottom)}
          to={centreOf(mark.to, bottom)}
          color={mark.color}
        />
      );
    }
    if (mark.kind !== 'covered' && mark.kind !== 'blocked' && mark.kind !== 'pinned') return [];
    const { x, y } = centreOf(mark.square, bottom);
    return (
      <G key={index} transform={`translate(${x} ${y})`}>
        {mark.kind === 'covered' ? (
          <CoverBadges roles={mark.by} occupied={pieces[mark.square] !== 0} />
        ) : (
          <Badge {...BADGES[mark.kind]}>
            <Path
              d={GLYPHS[mark.kind]}
              fill="none"
              stroke={boardColors.onCoverBadge}
              strokeWidth={11}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Badge>
        )}
      </G>
    );
  });
  if (drawn.length === 0) return null;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={BOARD_VIEW_BOX}
      style={StyleSheet.absoluteFill}
      testID="annotations"
      aria-hidden
    >
      {drawn}
    </Svg>
  );
});
