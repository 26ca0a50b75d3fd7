import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PieceIcon } from '../board/PieceIcon';
import { Role } from '../chess/piece';
import { avatarColors, radius, size as sizes } from '../theme/tokens';
import { layout } from './layout';

const AVATAR_ROLES = [Role.Knight, Role.Rook, Role.Queen, Role.Bishop, Role.King];

export function Disc({
  color,
  size = sizes.touch,
  children,
}: {
  readonly color: string;
  readonly size?: number;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: radius.pill, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

export function Avatar({
  avatar,
  size = sizes.touch,
}: {
  readonly avatar: number;
  readonly size?: number;
}): ReactNode {
  return (
    <Disc color={avatarColors[avatar]} size={size}>
      <PieceIcon role={AVATAR_ROLES[avatar]} paint="white" size={Math.round(size * 0.72)} />
    </Disc>
  );
}
