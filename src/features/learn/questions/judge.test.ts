import { Chess } from 'chess.js';
import { formatFen, parseFen } from '../../../chess/fen';
import { ROLE_LETTERS } from '../../../chess/piece';
import { squareName } from '../../../chess/square';
import { formatUci } from '../../../chess/uci';
import { FIRST_LESSONS } from '../course/contents';
import { claimsFor, type Goal, judge, rightAnswers } from './judge';
import { triesIn } from './tries';

const QUESTIONS = Object.entries(FIRST_LESSONS).flatMap(([id, steps]) =>
  steps.flatMap((step) => (step.kind === 'question' ? { ...step, id, position: parseFen(step.fen) } : [])),
);

/** What each goal asks for, in chess.js's terms. */
function refereesAnswers(goal: Goal, fen: string) {
  const game = new Chess(fen);
  const meets = (move) => {
    const after = new Chess(move.after);
    const isTaken = () => after.moves({ verbose: true }).some((reply) => reply.to === move.to);
    if (goal === 'check') return after.isCheck();
    if (goal === 'safeCheck') return after.isCheck() && !isTaken();
    if (goal === 'mate') return after.isCheckmate();
    if (goal === 'capture') return Boolean(move.captured);
    if (goal === 'flee' || goal === 'block')
      return !move.captured && (move.piece === 'k') === (goal === 'flee');
    return true;
  };
  const standing = game.isCheckmate() ? 'mate' : game.isStalemate() ? 'stalemate' : 'neither';
  const moves = game.moves({ verbose: true }).filter(meets);
  return [...moves.map(({ lan }) => lan), ...claimsFor(goal).filter((claim) => claim === standing)].sort();
}

test('every question has an answer, takes every right one and no other', () => {
  for (const question of QUESTIONS) {
    const { id, fen, goal, position } = question;
    const accepted = [...triesIn(position), ...claimsFor(goal)].filter(
      (answer) => judge(question, answer).isRight,
    );
    const answers = accepted
      .map((answer) => (typeof answer === 'string' ? answer : formatUci(answer)))
      .sort();
    expect({ id, fen, answers }).toEqual({ id, fen, answers: refereesAnswers(goal, fen) });
    expect({ id, fen, answers }).not.toMatchObject({ answers: [] });
    expect(rightAnswers(question)).toEqual(accepted);
  }
});

test('a question that speaks of a check has one, and "only one way works" is true', () => {
  for (const question of QUESTIONS.filter(({ goal }) => goal !== 'howItStands')) {
    const { fen, goal, position } = question;
    expect([fen, position.isCheck()]).toEqual([fen, !['check', 'safeCheck', 'mate'].includes(goal)]);
    const ways = new Set(rightAnswers(question).map((answer) => judge(question, answer).why));
    if (goal === 'escape') expect([fen, ways.size]).toEqual([fen, 1]);
  }
});

test('the piece that explains a wrong move stands there, and can do what is said of it', () => {
  const falsehoods = QUESTIONS.flatMap((question) =>
    triesIn(question.position).flatMap((move) => {
      const { isRight, why, piece, square } = judge(question, move);
      if (isRight || !piece) return [];
      const game = new Chess(formatFen(question.position.after(move)));
      const [from, to] = [piece.square, square ?? 0].map((name) => squareName(name) as 'a1');
      const isReply = why === 'unsafe' || why.startsWith('answered');
      const holds =
        square === undefined
          ? !game.isCheck()
          : isReply
            ? game.moves({ square: from, verbose: true }).some((reply) => reply.to === to)
            : game.get(to)?.type === 'k' && game.attackers(to).includes(from);
      const standsThere = game.get(from)?.type === ROLE_LETTERS[piece.role].toLowerCase();
      return holds && standsThere ? [] : `${question.fen} ${formatUci(move)} ${why}`;
    }),
  );
  expect(falsehoods).toEqual([]);
});
