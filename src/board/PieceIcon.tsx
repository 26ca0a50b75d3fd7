import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Role } from '../chess/piece';
import { UNIT } from './layout';
import { type Paint, PieceShapes } from './PieceShapes';

interface Props {
  readonly role: Role;
  readonly paint: Paint;
  readonly size: number;
}

export const PieceIcon = memo(function PieceIcon({ role, paint, size }: Props): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${UNIT} ${UNIT}`} aria-hidden>
      <PieceShapes paint={paint} pieces={[{ role }]} />
    </Svg>
  );
});
