import { memo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { PieceShapes } from '../../../board/PieceShapes';
import { Role } from '../../../chess/piece';
import { type Skin, useSkin } from '../../../theme/skin';

export type CardName = keyof Skin['cardAccent'];

const PIECE_FOOT = { x: 50, y: 91 };

/** A piece standing with the middle of its foot at x, y. */
function standing(role: Role, x: number, y: number, scale: number, tilt = 0): ReactNode {
  return (
    <PieceShapes
      paint="white"
      pieces={[{ role, x: -PIECE_FOOT.x, y: -PIECE_FOOT.y }]}
      transform={`translate(${x} ${y}) rotate(${tilt}) scale(${scale})`}
    />
  );
}

const SCENES: Record<CardName, (accent: string, skin: Skin) => ReactNode> = {
  themes: () => (
    <>
      {standing(Role.Rook, 40, 82, 0.66)}
      {standing(Role.Bishop, 120, 82, 0.66)}
      {standing(Role.Queen, 80, 82, 0.8)}
    </>
  ),
  mistakes: (accent) => (
    <>
      <Path d="M28 82H132" stroke={accent} strokeWidth={2} strokeLinecap="round" opacity={0.5} />
      {standing(Role.King, 110, 58, 0.8, -78)}
    </>
  ),
  tests: (accent, skin) => (
    <>
      {standing(Role.Knight, 45, 82, 0.74)}
      <Rect x={80} y={20} width={18} height={18} rx={6} fill={accent} />
      <Rect x={80} y={42} width={18} height={18} rx={6} fill={accent} />
      <Rect x={81} y={65} width={16} height={16} rx={5} fill="none" stroke={accent} strokeWidth={1.5} />
      <Path
        d="M85 29l3 3l5 -6M85 51l3 3l5 -6"
        fill="none"
        stroke={skin.canvas}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M106 29h34M106 51h24M106 73h30"
        stroke={accent}
        strokeWidth={5}
        strokeLinecap="round"
        opacity={0.6}
      />
    </>
  ),
  progress: (accent) => (
    <>
      {[82, 70, 58].map((top, step) => (
        <Rect
          key={top}
          x={20 + step * 41}
          y={top}
          width={38}
          height={50}
          rx={7}
          fill={accent}
          opacity={0.45 + step * 0.22}
        />
      ))}
      {standing(Role.Pawn, 39, 81, 0.46)}
      {standing(Role.Pawn, 80, 69, 0.46)}
      {standing(Role.Queen, 121, 57, 0.54)}
    </>
  ),
};

export const CardPicture = memo(function CardPicture({ name }: { readonly name: CardName }): ReactNode {
  const skin = useSkin();
  return (
    <Svg width={160} height={96} aria-hidden>
      {SCENES[name](skin.cardAccent[name], skin)}
    </Svg>
  );
});
