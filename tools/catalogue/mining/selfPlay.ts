import { formatFen, INITIAL_FEN, parseFen } from '../../../src/chess/fen';
import { makePly, type Ply } from '../../../src/chess/line';
import { type Move, MoveFlag } from '../../../src/chess/move';
import type { Position } from '../../../src/chess/position';
import { parseUci } from '../../../src/chess/uci';
import { drawIndex, type Random } from './random';
import { isStroll } from './sensibleMoves';
import { Stockfish, type Variation } from '../stockfish';

const LONGEST_GAME = 100;
const DECIDED_CENTIPAWNS = 650;
const DECIDED_PLIES = 3;
/** A move this much worse than the best is played e times less often. */
const TEMPERATURE_CENTIPAWNS = 45;
const KING_SAFETY_CENTIPAWNS = 120;

export function startPlayer(path: string): Stockfish {
  return new Stockfish(path, { MultiPV: 4, Hash: 1 });
}

function centipawns({ unit, score }: Variation): number {
  return unit === 'cp' ? score : Math.sign(score) * 10_000 - score;
}

/** A search this shallow cannot see what a king in the centre costs, as people can. */
function habit(position: Position, move: Move): number {
  if (move & MoveFlag.Castle) return KING_SAFETY_CENTIPAWNS;
  return isStroll(position, move) ? -KING_SAFETY_CENTIPAWNS : 0;
}

function chooseMove(position: Position, variations: readonly Variation[], random: Random): Move {
  const moves = variations.map(({ move }) => parseUci(position, move));
  const scores = variations.map((variation, index) => centipawns(variation) + habit(position, moves[index]));
  const best = Math.max(...scores);
  const weights = scores.map((score) => Math.exp((score - best) / TEMPERATURE_CENTIPAWNS));
  return moves[drawIndex(random, weights)];
}

/** A shallow search that sometimes takes a lesser choice: fair openings, and a club player's oversights. */
export async function playGame(player: Pick<Stockfish, 'analyse'>, random: Random): Promise<Ply[]> {
  const game: Ply[] = [];
  let position = parseFen(INITIAL_FEN);
  for (let lopsided = 0; game.length < LONGEST_GAME && lopsided < DECIDED_PLIES;) {
    const variations = await player.analyse(formatFen(position), 'depth 2');
    if (variations.length === 0) break;
    const ply = makePly(position, chooseMove(position, variations, random));
    game.push(ply);
    position = ply.after;
    lopsided = Math.abs(centipawns(variations[0])) > DECIDED_CENTIPAWNS ? lopsided + 1 : 0;
  }
  return game;
}
