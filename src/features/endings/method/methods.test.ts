import { Chess } from 'chess.js';
import { loadEndingTable as tables } from '../../../catalogue/endingTables';
import { movesStillNeeded } from '../../../chess/endings/bestPlay';
import { boxOf } from '../../../chess/endings/box';
import { ENDING_IDS, endingWith, forcesOf, rolesOn } from '../../../chess/endings/material';
import { movesToMate, NEVER } from '../../../chess/endings/table';
import { parseFen } from '../../../chess/fen';
import { parseLine } from '../../../chess/line';
import { Color } from '../../../chess/piece';
import type { MethodStep } from './methodStep';
import { METHODS } from './methods';

const positionsOf = ({ fen, line = [] }: MethodStep) => [
  parseFen(fen),
  ...parseLine(fen, line).map(({ after }) => after),
];

/** White's moves as chess.js writes them, how the game stands after them, and the sizes that the lit box takes. */
function storyOf(step: MethodStep) {
  const chess = new Chess(`${step.fen} 0 1`);
  const moves = (step.line ?? []).map((uci) => chess.move(uci)).filter(({ color }) => color === 'w');
  const boxes = step.showsBox
    ? [...new Set(positionsOf(step).map((position) => boxOf(position).length))]
    : [];
  return [...moves.map(({ san }) => san), ...(chess.isStalemate() ? ['stalemate'] : []), ...boxes].join(' ');
}

test('each picture shows what its words say', () => {
  expect(Object.fromEntries(ENDING_IDS.map((id) => [id, METHODS[id].map(storyOf)]))).toEqual({
    twoRooks: ['24', 'Rb5+ Ra6+ Rb7+ Ra8#', 'Rh5 Rg4 Rg6+'],
    queen: ['Qd4 Qe5 Qe6 16 12 6 4', 'stalemate', 'Kf5 Kg6 Qg7# 2 0'],
    rook: ['Re4 Kd4 Re5 16 12 9', 'Ra8#', 'Rb7 Kg6 Rb8# 7 6 0'],
    twoBishops: ['12', 'Kf6 Be5 Bd5 12 10 7 5', 'Bd6+ Be6+ Be5#'],
    bishopAndKnight: ['Na6+ Bc6#', 'Nf7+ Bf5 Bh7', 'Ne5 Nd7+ Ke6 Kd6 Bg6+ Nc5 Bf7 Nb7+', '8'],
  });
});

test.each(ENDING_IDS)('%s: every picture has the ending’s pieces, and White keeps the win', (id) => {
  for (const step of METHODS[id]) {
    const [start, ...later] = positionsOf(step);
    const distances = [start, ...later].map((position) =>
      (position.turn === Color.White ? movesToMate : movesStillNeeded)(tables, position),
    );
    expect(endingWith(rolesOn(start, forcesOf(start, Color.White)))).toBe(id);
    expect(distances.includes(NEVER)).toBe(step.shows === 'stalemate');
    expect(step.shows).toBe({ 1: 'mateInOne', 2: 'mateInTwo', [NEVER]: 'stalemate' }[distances[0]]);
  }
});
