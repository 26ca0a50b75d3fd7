import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { type Role, ROLE_NAMES } from '../chess/piece';
import { figurineColors } from '../theme/tokens';
import art from './pieceArt.json';

const { white, black, outlineWidth, detailWidth } = art.paint;
const PAINTS = {
  white: { ...white, detailWidth },
  black: { ...black, detailWidth },
  onDark: figurineColors.whiteOnDark,
};

export type Paint = keyof typeof PAINTS;

export interface PlacedRole {
  readonly role: Role;
  readonly x?: number;
  readonly y?: number;
}

interface Props {
  readonly paint: Paint;
  /** They must not overlap. */
  readonly pieces: readonly PlacedRole[];
  readonly transform?: string;
}

/**
 * The art is in relative commands, so the nth layer of every piece can share one path: a side's sixteen
 * pieces cost no more SVG elements than its king.
 */
export function PieceShapes({ paint, pieces, transform }: Props): ReactNode {
  const layers: string[] = [];
  let details = '';
  for (const { role, x = 0, y = 0 } of pieces) {
    const { body, detail } = art.pieces[ROLE_NAMES[role]];
    body.forEach((part, layer) => (layers[layer] = `${layers[layer] ?? ''}M${x} ${y}${part}`));
    for (const part of detail) details += `M${x} ${y}${part}`;
  }
  const colors = PAINTS[paint];
  return (
    <G
      transform={transform}
      fill={colors.fill}
      stroke={colors.outline}
      strokeWidth={outlineWidth}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {layers.map((outline, layer) => (
        <Path key={layer} d={outline} />
      ))}
      <Path d={details} fill="none" stroke={colors.detail} strokeWidth={colors.detailWidth} />
    </G>
  );
}
