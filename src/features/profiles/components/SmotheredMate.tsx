import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { PieceShapes } from '../../../board/PieceShapes';
import { Role } from '../../../chess/piece';
import { boardColors } from '../../../theme/tokens';

const { darkSquare, lightSquare, matedKing } = boardColors;
const TILES = [darkSquare, lightSquare, matedKing, lightSquare, darkSquare, lightSquare];
const tileAt = (index: number): { x: number; y: number } => ({
  x: (index % 3) * 108,
  y: Math.floor(index / 3) * 108,
});
const DEFENDERS = [
  { role: Role.Rook, ...tileAt(1) },
  { role: Role.King, ...tileAt(2) },
  { role: Role.Pawn, ...tileAt(4) },
  { role: Role.Pawn, ...tileAt(5) },
];

/** The picture above the app's name. */
export function SmotheredMate({ height }: { readonly height: number }): ReactNode {
  return (
    <Svg width={(height * 316) / 208} height={height} viewBox="0 0 316 208" aria-hidden>
      {TILES.map((fill, index) => (
        <Rect key={index} {...tileAt(index)} width={100} height={100} rx={20} fill={fill} />
      ))}
      <PieceShapes paint="black" pieces={DEFENDERS} />
      <PieceShapes paint="white" pieces={[{ role: Role.Knight, ...tileAt(3) }]} />
    </Svg>
  );
}
