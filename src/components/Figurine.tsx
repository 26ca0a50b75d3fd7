import { memo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import art from '../board/pieceArt.json';
import { type Role, ROLE_NAMES, type RoleName } from '../chess/piece';
import { useSkin } from '../theme/skin';
import { figurineColors, size } from '../theme/tokens';

/**
 * At the size of a letter the board's king, queen and bishop are three like blobs on one stand. These keep only
 * what tells a piece: a cross, a crown of spikes, a slit mitre. They are drawn on a grid of 18.
 */
const OUTLINES: Record<RoleName, string> = {
  king: 'M7.5 0.7h3v2.8h3v3h-3v3h3.3q2 0 1.5 2L13.5 16.5h-9L2.7 11.5q-0.5 -2 1.5 -2h3.3v-3h-3v-3h3z',
  queen: 'M3.8 16.5L0.7 3.8L6 9.6L9 1.3L12 9.6L17.3 3.8L14.2 16.5z',
  rook: 'M3.3 2.3h2.6v2h1.8v-2h2.6v2h1.8v-2h2.6v4.5l-2.2 1.3v5l2.5 1.2v2.2h-12v-2.2l2.5 -1.2v-5l-2.2 -1.3z',
  bishop: 'M9 0.8L10.9 3L7.6 7.8L9.4 9L12.2 4.9Q14.8 10 10.7 12.2v2h2.8v2.3h-9v-2.3h2.8v-2Q1.5 8.8 9 0.8z',
  knight: 'M5 16.5q0 -3.5 4 -7.3l-4.8 2l-2.2 -2.4l4.2 -5.2l0.6 -2.4l2.2 1.6q7.5 0.7 6.3 13.7z',
  pawn: 'M4 16.5q0 -2.5 3.3 -7.5a3.2 3.2 0 1 1 3.4 0q3.3 5 3.3 7.5z',
};

interface Props {
  readonly role: Role;
  readonly black: boolean;
}

/** A piece in a line of notation. */
export const Figurine = memo(function Figurine({ role, black }: Props): ReactNode {
  const onDark = useSkin().scheme === 'dark';
  const { fill, outline } = black ? art.paint.black : art.paint.white;
  const isOnTile = black && onDark;
  return (
    <Svg
      width={size.figurine}
      height={size.figurine}
      viewBox={isOnTile ? '-2 -2 22 22' : '-1 0 20 20'}
      aria-hidden
    >
      {isOnTile && <Rect x={-1} y={-1} width={20} height={20} rx={4} fill={figurineColors.blackOnDarkTile} />}
      <Path
        d={OUTLINES[ROLE_NAMES[role]]}
        fill={fill}
        stroke={black || onDark ? undefined : outline}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
