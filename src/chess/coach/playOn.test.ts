import { Chess } from 'chess.js';
import { deviationsAt, finish, puzzlesWhere, seededPick } from '../../../test/coach/deviations';
import { mateLength, THEMES } from '../../catalogue/puzzle';
import { formatFen } from '../fen';
import { parseLine, solverTurns } from '../line';
import { MateSearch } from '../mateSearch';
import { formatUci } from '../uci';
import { playOn } from './playOn';
import { replyWork } from './reply';
import { SLICE_WORK } from './slices';

function otherDefences(theme) {
  const pick = seededPick(1);
  const puzzles = puzzlesWhere((puzzle) => puzzle.theme === theme && mateLength(puzzle) <= 6);
  return Array.from({ length: 60 }, () => pick(puzzles)).flatMap((puzzle) => {
    const solution = parseLine(puzzle.fen, puzzle.moves);
    return solution.flatMap((_, step) => {
      const others = step > 0 && step % 2 === 0 ? deviationsAt(puzzle, step) : [];
      if (others.length === 0) return [];
      const { ply, movesLeft } = pick(others);
      return { solution, line: [...solution.slice(0, step), ply], movesLeft };
    });
  });
}

test.each(THEMES.slice(1))('in %s any other defence meets the shortest mate, resisted longest', (theme) => {
  const search = new MateSearch();
  const defences = otherDefences(theme);
  expect(defences.length).toBeGreaterThan(5);

  for (const { line, solution, movesLeft } of defences) {
    const { played, sequel, appMatesIn } = finish(playOn({ line, solution, isSolutionKnown: true }));
    const game = new Chess(formatFen(played.after));
    for (const { move } of sequel) game.move(formatUci(move));
    expect(game.isCheckmate()).toBe(true);
    const attacks = sequel.filter((_, index) => index % 2 === 0);
    expect(attacks.map(({ before }) => search.shortestMate(before, movesLeft))).toEqual(
      attacks.map((_, index) => appMatesIn - index),
    );
  }
});

test('looking for a mate that the player has spoilt comes out of the work of the reply', () => {
  const [{ fen, moves }] = puzzlesWhere(({ id }) => id === '0vqdzvrs');
  const line = parseLine(fen, ['h5g4', 'b4b1', 'e3d1', 'f8g6', 'e2c1']);
  const pauses = [...playOn({ line, solution: parseLine(fen, moves), isSolutionKnown: true })];
  expect(pauses.length).toBeLessThan(replyWork(line[4].after) / SLICE_WORK);
});

test('no move of a solution that is still hidden is ever played', () => {
  const answers = otherDefences('M3').map(({ line, solution }) => {
    const { sequel, isWithheld = false } = finish(playOn({ line, solution, isSolutionKnown: false }));
    const secrets = solverTurns(solution.slice(line.length - 1)).map(({ move }) => move);
    expect(sequel.filter(({ move }) => secrets.includes(move))).toEqual([]);
    return isWithheld;
  });
  expect(new Set(answers)).toEqual(new Set([true, false]));
});
