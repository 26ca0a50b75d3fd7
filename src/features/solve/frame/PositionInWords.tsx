import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Color, Role, ROLE_NAMES, roleOf } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { squaresOf } from '../../../chess/rules';
import { squareName } from '../../../chess/square';
import { size } from '../../../theme/tokens';

const KING_FIRST = Object.values(Role).reverse();

/** For screen readers only: the position piece by piece, on the board's upper rim. */
export const PositionInWords = memo(function PositionInWords({
  position,
}: {
  readonly position: Position;
}): ReactNode {
  const { t } = useTranslation(['solve', 'common']);
  const piecesOf = (color: Color): string => {
    const squares = squaresOf(position, color);
    return KING_FIRST.flatMap((role) => {
      const names = squares.filter((square) => roleOf(position.board[square]) === role).map(squareName);
      return names.length > 0 ? `${t(`common:roles.${ROLE_NAMES[role]}`)} ${names.sort().join(', ')}` : [];
    }).join('; ');
  };
  return (
    <View
      accessible
      role="img"
      testID="position"
      aria-label={t('position', { white: piecesOf(Color.White), black: piecesOf(Color.Black) })}
      style={styles.rim}
    />
  );
});

const styles = StyleSheet.create({
  rim: { position: 'absolute', top: 0, left: 0, right: 0, height: size.rim },
});
