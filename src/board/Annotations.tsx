import { memo, type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Color, Role } from '../chess/piece';
import { boardColors } from '../theme/tokens';
import { type BoardLayout, boxAround, centreOf, type Point, UNIT, viewBoxAround } from './layout';
import { PieceShapes } from './PieceShapes';
import type { Mark, Pieces } from './types';

const OVER_PIECES: readonly Mark['kind'][] = ['arrow', 'covered', 'blocked', 'pinned'];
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

interface Props {
  readonly pieces: Pieces;
  readonly marks: readonly Mark[];
  readonly layout: BoardLayout;
}

function Annotation({
  mark,
  pieces,
  bottom,
}: {
  readonly mark: Mark;
  readonly pieces: Pieces;
  readonly bottom: Color;
}): ReactNode {
  const layout = { squareSize: UNIT, bottom };
  if (mark.kind === 'arrow')
    return <Arrow from={centreOf(mark.from, layout)} to={centreOf(mark.to, layout)} color={mark.color} />;
  const { x, y } = centreOf(mark.square, layout);
  return (
    <G transform={`translate(${x} ${y})`}>
      {mark.kind === 'covered' && <CoverBadges roles={mark.by} occupied={pieces[mark.square] !== 0} />}
      {(mark.kind === 'blocked' || mark.kind === 'pinned') && (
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
}

/** No larger than its marks need. */
function Drawing({ pieces, marks, layout }: Props): ReactNode {
  const squares = marks.flatMap((mark) => (mark.kind === 'arrow' ? [mark.from, mark.to] : mark.square));
  const { x, y, width, height } = boxAround(squares, layout);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBoxAround(squares, layout.bottom)}
      style={{ position: 'absolute', left: x, top: y }}
      testID="annotations"
      aria-hidden
    >
      {marks.map((mark, index) => (
        <Annotation key={index} mark={mark} pieces={pieces} bottom={layout.bottom} />
      ))}
    </Svg>
  );
}

/** The marks that lie over the pieces. */
export const Annotations = memo(function Annotations({ marks, ...board }: Props): ReactNode {
  const shown = marks.filter(({ kind }) => OVER_PIECES.includes(kind));
  const wanted: ReactElement<Props> | false = shown.length > 0 && <Drawing {...board} marks={shown} />;
  // A position is painted first. Until its marks follow, hiding the old ones is quicker than removing them.
  const drawn = useDeferredValue(wanted);
  const isOutdated = drawn && (drawn.props.pieces !== board.pieces || drawn.props.layout !== board.layout);
  return (
    <View style={[styles.layer, isOutdated && styles.outdated]} collapsable={false}>
      {drawn}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outdated: { opacity: 0 },
});
