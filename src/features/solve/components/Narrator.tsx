import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mateLength, type Puzzle, solverOf } from '../../../catalogue/puzzle';
import { Color, Role, ROLE_NAMES, roleOf } from '../../../chess/piece';
import { squaresOf } from '../../../chess/rules';
import { formatSan } from '../../../chess/san';
import { squareName } from '../../../chess/square';
import { Announcement } from '../../../components/Announcement';
import { useFormats } from '../../../i18n/formats';
import { spokenMove } from '../../../i18n/notation';
import { size } from '../../../theme/tokens';
import { studySolution } from '../../../training/solving/study';
import { type SessionState, shownPly, shownPosition } from '../session';
import { promptFor, resultTitle } from '../wording';

const KING_FIRST = Object.values(Role).reverse();

/** For screen readers only: announces each move and the result, and reads the position out piece by piece. */
export function Narrator({
  puzzle,
  state,
}: {
  readonly puzzle: Puzzle;
  readonly state: SessionState;
}): ReactNode {
  const { t } = useTranslation(['solve', 'common']);
  const { t: common } = useTranslation();
  const formats = useFormats();
  const { play, study, outcome } = state;
  const position = shownPosition(state);

  const news = (): string[] => {
    const ply = shownPly(state);
    if (!ply) return [];
    if (play.stage === 'thinking') {
      const { words, san = '' } = promptFor(play, t);
      const task = [common(`toMove.${solverOf(puzzle)}`), common('mateIn', { length: mateLength(puzzle) })];
      return [`${words} ${spokenMove(san, common)}`, ...(play.played.length === 1 && !play.hint ? task : [])];
    }
    const move = spokenMove(formatSan(ply.before, ply.move), common);
    if (!outcome || study?.view === 'whatIf' || study?.shown !== studySolution(play).shown) return [move];
    if (play.stage === 'wrongMove' && study.view === 'solution') return [t('result.solution'), move];
    return [resultTitle(play, t), move, t('result.rating', { rating: formats.rating(outcome.rating) })];
  };

  const piecesOf = (color: Color): string => {
    const squares = squaresOf(position, color);
    return KING_FIRST.flatMap((role) => {
      const names = squares.filter((square) => roleOf(position.board[square]) === role).map(squareName);
      return names.length > 0 ? `${common(`roles.${ROLE_NAMES[role]}`)} ${names.sort().join(', ')}` : [];
    }).join('; ');
  };

  return (
    <>
      <Announcement message={news().join('. ')} />
      <View
        accessible
        role="img"
        testID="position"
        aria-label={t('position', { white: piecesOf(Color.White), black: piecesOf(Color.Black) })}
        style={styles.overEmblem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overEmblem: { position: 'absolute', width: size.touch, height: size.touch },
});
