import type { TFunction } from 'i18next';
import type { Mark } from '../../../board/types';
import { fromOf, plainMove, promotionOf, toOf } from '../../../chess/move';
import { pieceOn } from '../../../chess/patterns/mateNet';
import { opposite } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { squareName, SQUARES } from '../../../chess/square';
import { mateNote } from '../../coach/ideas/mateNote';
import { marksOfNet } from '../../coach/mateMarks';
import { pieceWords } from '../../coach/naming';
import { arrowOf, type Note } from '../../coach/note';
import { marksOfEnd } from '../lessonMarks';
import { checkIn, claimsFor, type Evidence, type Finding, type Question, rightAnswers } from './judge';

interface Voices {
  readonly t: TFunction<'learn'>;
  readonly coach: TFunction<'coach'>;
}

const GAME_IS_OVER: readonly Finding['why'][] = ['isMate', 'stalemate', 'stalemates', 'isStalemate'];

function namesOf(
  coach: Voices['coach'],
  { piece, square }: Evidence,
): Record<'piece' | 'from' | 'square', string> {
  return {
    piece: piece ? pieceWords(coach, piece.role).the : '',
    from: piece ? squareName(piece.square) : '',
    square: square === undefined ? '' : squareName(square),
  };
}

function marksOf({ isRight, why, piece, square }: Finding, shown: Position): Mark[] {
  if (GAME_IS_OVER.includes(why)) return marksOfEnd(shown);
  // A move that has been played is on the board already.
  if (!piece || shown.board[piece.square] === 0) return [];
  if (square !== undefined) {
    const arrow = arrowOf(plainMove(piece.square, square), isRight ? 'good' : 'defence');
    const isLeftInCheck = square === shown.kingOf(opposite(shown.turn));
    return isLeftInCheck ? [{ kind: 'check', square }, arrow] : [arrow];
  }
  if (why === 'inTheWay') return [{ kind: 'blocked', square: piece.square }];
  return SQUARES.filter((target) => shown.attacks(piece.square, target)).map((target) => ({
    kind: 'good',
    square: target,
  }));
}

/** `shown` is the position after the answer. */
export function findingNote({ t, coach }: Voices, finding: Finding, shown: Position): Note {
  if (finding.why === 'mate') return { ...mateNote(coach, shown), patterns: undefined };
  const names = namesOf(coach, finding);
  return {
    text: finding.isRight ? t(`right.${finding.why}`, names) : t(`wrong.${finding.why}`, names),
    marks: marksOf(finding, shown),
  };
}

export function instructionFor({ t, coach }: Voices, { goal, position }: Question): string {
  return t(`goals.${goal}.words`, namesOf(coach, checkIn(position)));
}

/** From a nudge to the whole answer. */
export function hintsFor({ t, coach }: Voices, question: Question): Note[] {
  const { goal, position } = question;
  const marks = marksOfNet(position);
  const net = claimsFor(goal).length > 0 || goal === 'flee' ? [{ text: t('hints.net'), marks }] : [];
  const [move] = rightAnswers(question);
  if (typeof move === 'string') return [...net, { text: t('hints.none'), marks }];
  const piece = pieceOn(position, fromOf(move));
  const promotion = promotionOf(move);
  const whole = { piece: { ...piece, role: promotion ?? piece.role }, square: toOf(move) };
  const nudge: Note = {
    text: t('hints.piece', namesOf(coach, { piece })),
    marks: [{ kind: 'hint', square: piece.square }],
  };
  return [
    ...net,
    ...(goal === 'flee' ? [] : [nudge]),
    {
      text: t(promotion ? 'hints.promotion' : 'hints.move', namesOf(coach, whole)),
      marks: [arrowOf(move, 'good')],
    },
  ];
}
