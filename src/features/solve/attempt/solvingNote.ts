import { fromOf } from '../../../chess/move';
import { roleOf } from '../../../chess/piece';
import { squareName } from '../../../chess/square';
import { movesLeftAfter, type Play } from '../../../training/solving/play';
import { ideaHint } from '../../coach/ideas/ideaHint';
import { pieceWords } from '../../coach/naming';
import { arrowOf, type Note, taggedMove } from '../../coach/note';
import { castlingWords } from '../castlingWords';
import { sentences, type Voices } from '../voices';

function hintNote({ t, coach }: Voices, { solution, played, hint }: Play): Note {
  const toFind = solution[played.length];
  const square = fromOf(toFind.move);
  const ring = { kind: 'hint', square } as const;
  if (hint === 'move')
    return {
      text: t('hint.move', { move: taggedMove(toFind, 'good') }),
      marks: [ring, arrowOf(toFind.move, 'good')],
    };
  if (hint === 'piece') {
    const piece = pieceWords(coach, roleOf(toFind.before.board[square])).the;
    return { text: t('hint.piece', { piece, square: squareName(square) }), marks: [ring] };
  }
  const { text, marks } = ideaHint(coach, solution, played.length);
  return { text, marks };
}

/** The hint that the player asked for, or else how the attempt stands. `briefing` holds until their first move. */
export function solvingNote(voices: Voices, play: Play, briefing: Note | undefined): Note | undefined {
  if (play.hint) return hintNote(voices, play);
  const { t } = voices;
  const { solution, played } = play;
  const found = Math.floor(played.length / 2);
  const castling = castlingWords(t, solution[2 * found].after);
  if (found === 0)
    return briefing || castling ? { ...briefing, text: sentences(briefing?.text, castling) } : undefined;
  const right = t('right', { move: taggedMove(played[2 * found - 1], 'good') });
  return { text: sentences(right, t('movesLeft', { count: movesLeftAfter(play, played.length) }), castling) };
}
