import { secondOpinion } from './secondOpinion';

const PUZZLE = { fen: '5b2/1PR4p/k2P4/7r/K4B2/6P1/8/8 b - - 0 49', moves: ['h5h2', 'b7b8n', 'a6b6', 'f4e3'] };
const mate = (move, score) => ({ move, unit: 'mate', score });

test.each([
  ['confirmed', [mate('b7b8n', 2), mate('b7b8q', 5)]],
  ['contradicted', [mate('b7b8n', 2), mate('b7b8q', 2)]],
  ['contradicted', [mate('b7b8n', 1)]],
  ['not seen', [{ move: 'b7b8n', unit: 'cp', score: 2 }, mate('c7c6', -2)]],
])('is "%s" when the first move is analysed as %j', async (opinion, variations) => {
  const engine = { analyse: async (fen) => (fen.includes('N') ? [mate('f4e3', 1)] : variations) };
  expect(await secondOpinion(engine, PUZZLE)).toBe(opinion);
});
