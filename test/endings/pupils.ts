import { loadEndingTable as tables } from '../../src/catalogue/endingTables';
import { movesStillNeeded, quickestMoves } from '../../src/chess/endings/bestPlay';
import { boxOf } from '../../src/chess/endings/box';
import { type EndingId, forcesOf } from '../../src/chess/endings/material';
import { finishOf, playRound, type Round } from '../../src/chess/endings/round';
import { type Chooser, chooserWith, setUpEnding } from '../../src/chess/endings/setUp';
import { movesToMate, NEVER } from '../../src/chess/endings/table';
import { distanceBetween, Geometry } from '../../src/chess/geometry';
import { makePly, type Ply } from '../../src/chess/line';
import { fromOf, type Move, toOf } from '../../src/chess/move';
import { Color } from '../../src/chess/piece';
import type { Position } from '../../src/chess/position';
import { legalMoves } from '../../src/chess/rules';
import { gapBetweenKings } from '../../src/chess/endings/effect';
import { isLightSquare, fileOf, rankOf } from '../../src/chess/square';
import { seededRandom } from '../fakes/seeded';

/** The moves that a player would choose among. */
type Pupil = (position: Position, choose: Chooser, played: readonly Round[]) => Move[];

const winningPlies = (position: Position) =>
  legalMoves(position)
    .map((move) => makePly(position, move))
    .filter(({ after }) => movesStillNeeded(tables, after) !== NEVER);

const isKingMove = ({ before, move }: Ply) => fromOf(move) === before.kingOf(Color.White);
const boxSize = (position: Position) => boxOf(position).length;

function least(plies: Ply[], measure: (position: Position) => number) {
  const values = plies.map(({ after }) => measure(after));
  return plies.filter((_, index) => values[index] === Math.min(...values));
}

/** Sees a mate in two, and neither blunders nor repeats. Otherwise the first rule that applies decides. */
function byRules(rules: (plies: Ply[], position: Position) => Ply[][]): Pupil {
  return (position, _, played) => {
    if (movesToMate(tables, position) <= 2) return quickestMoves(tables, position);
    const plies = winningPlies(position).filter(({ after }) =>
      played.every(({ attack }) => attack.after.hashLow !== after.hashLow),
    );
    return (rules(plies, position).find(({ length }) => length > 0) ?? plies).map(({ move }) => move);
  };
}

const approaches = (plies: Ply[]) =>
  least(
    plies.filter(({ before, after }) => gapBetweenKings(after) < gapBetweenKings(before)),
    gapBetweenKings,
  );

const knightsMove = byRules((plies, position) => {
  const jumps = Geometry.KNIGHT_JUMPS[position.kingOf(Color.Black)];
  const quiet = plies.filter((ply) => !isKingMove(ply) && !ply.after.isCheck());
  const [first, second, third] = boxOf(position);
  const isCornered = third === undefined && isLightSquare(first) !== isLightSquare(second);
  return isCornered
    ? [approaches(plies)]
    : [
        least(
          quiet.filter(({ move }) => jumps.includes(toOf(move))),
          boxSize,
        ),
        least(quiet, boxSize),
      ];
});

const shrinkingBox = byRules((plies, position) => {
  const toRook = (at: Position, color: Color) =>
    distanceBetween(at.kingOf(color), forcesOf(at, Color.White)[0]);
  const quiet = plies.filter(({ after }) => !after.isCheck());
  const guarded = quiet.filter(
    (ply) => !isKingMove(ply) && toRook(ply.after, Color.White) <= toRook(ply.after, Color.Black),
  );
  const nearest = Math.max(1, toRook(position, Color.White) - 1);
  const steps = quiet.filter((ply) => isKingMove(ply) && toRook(ply.after, Color.White) === nearest);
  return [
    least(
      guarded.filter(({ after }) => boxSize(after) < boxSize(position)),
      boxSize,
    ),
    least(steps, gapBetweenKings),
    least(guarded, boxSize),
  ];
});

/** Finds the best move two times in three, and otherwise plays any that costs up to one move, or up to two. */
export const nearBest: Pupil = (position, choose) => {
  const most = movesToMate(tables, position) - 1 + choose([0, 0, 0, 0, 1, 2]);
  return legalMoves(position).filter((move) => movesStillNeeded(tables, position.after(move)) <= most);
};

const ladder = byRules((plies, position) => {
  const rankOfKing = rankOf(position.kingOf(Color.Black));
  const wallRank = rankOfKing + (rankOf(position.kingOf(Color.White)) < rankOfKing ? -1 : 1);
  const rooks = (at: Position) => forcesOf(at, Color.White);
  const reach = (at: Position) =>
    -rooks(at).reduce(
      (sum, rook) => sum + Math.min(3, Math.abs(fileOf(rook) - fileOf(at.kingOf(Color.Black)))),
      0,
    );
  const safe = plies.filter(
    (ply) => !isKingMove(ply) && legalMoves(ply.after).every((reply) => ply.after.board[toOf(reply)] === 0),
  );
  const walled = safe.filter(
    ({ after }) =>
      rooks(after).some((rook) => rankOf(rook) === wallRank) && new Set(rooks(after).map(fileOf)).size === 2,
  );
  return [
    walled.filter(({ move, after }) => after.isCheck() && rankOf(toOf(move)) === rankOfKing),
    least(
      walled.filter(({ after }) => !after.isCheck()),
      reach,
    ),
    safe,
  ];
});

export const TEXTBOOK: Record<EndingId, Pupil> = {
  twoRooks: ladder,
  queen: knightsMove,
  rook: shrinkingBox,
  twoBishops: nearBest,
  bishopAndKnight: nearBest,
};

export function pupilsGame(id: EndingId, pupil: Pupil, seed: number): Round[] {
  const choose = chooserWith(seededRandom(seed));
  const rounds: Round[] = [];
  for (let position = setUpEnding(tables, id, choose); ;) {
    const round = playRound(tables, position, choose(pupil(position, choose, rounds)), choose);
    rounds.push(round);
    if (finishOf(round) || !round.defence) return rounds;
    position = round.defence.after;
  }
}
