import type { TFunction } from 'i18next';
import type { Mark } from '../../board/types';
import type { Parry } from '../../chess/coach/threat';
import type { Refutation } from '../../chess/coach/wrongMove';
import type { Ply } from '../../chess/line';
import { promotionOf, toOf } from '../../chess/move';
import { COLOR_NAMES, Role, ROLE_NAMES, roleOf } from '../../chess/piece';
import { isKingMove } from '../../chess/plies';
import { capturedBy, isCheckmate } from '../../chess/rules';
import { squareName } from '../../chess/square';
import { fitting } from './fitting';
import { pieceWords } from './naming';
import { arrowOf, type Note, taggedMove } from './note';
import { tradeWords } from './tradeWords';

const MOODS = { mates: 'warning', wins: 'warning', level: 'neutral', loses: 'bad', mated: 'bad' } as const;

type Cast = Readonly<Record<'played' | 'defence' | 'defender', string>>;

function victimOf({ before, move }: Ply): Role {
  return roleOf(capturedBy(before, move));
}

function captureSentence(
  t: TFunction<'coach'>,
  { played, trade }: Refutation,
  defence: Ply,
  cast: Cast,
): string {
  const victim = victimOf(defence);
  const taking = (how: 'lost' | 'taken', piece = pieceWords(t, victim).the): string =>
    t(`wrongMove.capture.${how}${isKingMove(defence) ? 'ByKing' : ''}`, { ...cast, piece });
  if (victim === Role.Pawn) return taking('taken');
  if (promotionOf(played.move) && toOf(played.move) === toOf(defence.move))
    return taking('taken', pieceWords(t, victim, 'promoted').the);
  if (trade?.lost[0] === victim && trade.won.every((role) => role === Role.Pawn)) return taking('lost');
  const words = trade && tradeWords(t, trade);
  if (!words) return taking('taken');
  // A pawn more or less is not the point when pieces come off.
  const kind = words.kind !== 'trades' && Math.abs(trade.points) <= 1 ? 'even' : words.kind;
  return t(`wrongMove.capture.${kind}`, { ...cast, ...words, pieces: pieceWords(t, victim).plural });
}

function parrySentence(
  t: TFunction<'coach'>,
  { threat, verdict }: Refutation,
  parry: Parry,
  cast: Cast,
): string {
  return t(`wrongMove.parry.${parry.how === 'other' && verdict === 'mates' ? 'delays' : parry.how}`, {
    ...cast,
    threat: threat ? taggedMove(threat) : t('wrongMove.unnamedThreat'),
    piece: 'role' in parry ? pieceWords(t, parry.role).the : '',
    square: 'square' in parry ? squareName(parry.square) : '',
  });
}

function slowMoveSentence(t: TFunction<'coach'>, played: Ply, cast: Cast): string {
  const victim = victimOf(played);
  if (victim)
    return t('wrongMove.noThreat.grab', { ...cast, piece: t(`material.one.${ROLE_NAMES[victim]}`) });
  return t(`wrongMove.noThreat.${played.before.isCheck() ? 'outOfCheck' : 'earlier'}`, cast);
}

/** What can be seen on the board. */
function reasonSentence(t: TFunction<'coach'>, refutation: Refutation, defence: Ply, cast: Cast): string {
  const { played, oversight, missedMate, parry } = refutation;
  const turn = missedMate === 1 ? 'last' : 'earlier';
  if (parry || oversight === 'parry') return parrySentence(t, refutation, parry ?? { how: 'other' }, cast);
  switch (oversight) {
    case 'escape':
    case 'block':
      return t(`wrongMove.${oversight}.${turn}`, { ...cast, square: squareName(toOf(defence.move)) });
    case 'capture':
      return captureSentence(t, refutation, defence, cast);
    case 'counterattack':
      return t(`wrongMove.defenderChecks.${turn}`, cast);
    default:
      return turn === 'last' ? t('wrongMove.noThreat.last', cast) : slowMoveSentence(t, played, cast);
  }
}

/** The concrete reason first, then the verdict, which is brief where the reason leaves little room. */
function explanation(t: TFunction<'coach'>, refutation: Refutation, defence: Ply, cast: Cast): string {
  const { verdict = 'open', missedMate: length } = refutation;
  const reason = reasonSentence(t, refutation, defence, cast);
  const forms = ['verdict', 'briefVerdict'] as const;
  return fitting(forms.map((form) => `${reason} ${t(`wrongMove.${form}.${verdict}`, { length })}`));
}

export function wrongMoveNote(t: TFunction<'coach'>, refutation: Refutation): Note {
  const { played, defence, verdict } = refutation;
  const names = {
    played: taggedMove(played, 'wrong'),
    defender: t(`sides.${COLOR_NAMES[played.after.turn]}`),
  };
  const marks: Mark[] = [{ kind: 'wrong', square: toOf(played.move) }, arrowOf(played.move, 'wrong')];
  if (!defence) {
    const pill = { text: t('wrongMove.pill.stalemate'), mood: 'bad' } as const;
    return { text: t('wrongMove.stalemate', names), pill, marks };
  }
  const cast = { ...names, defence: taggedMove(defence, 'defence') };
  return {
    text: isCheckmate(defence.after)
      ? t('wrongMove.defenderMates', cast)
      : explanation(t, refutation, defence, cast),
    pill: verdict && { text: t(`wrongMove.pill.${verdict}`), mood: MOODS[verdict] },
    marks: [...marks, arrowOf(defence.move, 'defence')],
  };
}
