import type { ReactNode } from 'react';
import { PieceIcon } from '../../../board/PieceIcon';
import { type ColorName, Role } from '../../../chess/piece';
import { Disc } from '../../../components/Avatar';
import { Icon, type IconName } from '../../../components/Icon';
import { boardColors } from '../../../theme/tokens';

export function SideEmblem({ side }: { readonly side: ColorName }): ReactNode {
  return (
    <Disc color={side === 'white' ? boardColors.darkSquare : boardColors.lightSquare}>
      <PieceIcon role={Role.King} paint={side} size={32} />
    </Disc>
  );
}

export function IconEmblem({ icon, color }: { readonly icon: IconName; readonly color: string }): ReactNode {
  return (
    <Disc color={color}>
      <Icon name={icon} size={26} tone="canvas" />
    </Disc>
  );
}
