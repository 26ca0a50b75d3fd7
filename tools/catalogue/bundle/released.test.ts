import { createHash } from 'node:crypto';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';

// Players' stored attempts and places rest on these fields. If this fails, undo the change to the bundle.
test('the puzzles keep the ids, positions, moves, difficulties and map numbers that were released', () => {
  const rows = loadBundledCatalogue().puzzles.map(
    ({ id, fen, moves, difficulty, level, theme, indexInGroup }) => [
      id,
      fen,
      moves,
      difficulty,
      level,
      theme,
      indexInGroup,
    ],
  );
  expect(createHash('sha256').update(JSON.stringify(rows)).digest('hex')).toBe(
    '34f27152caa3b36575feaf268f0ad245676e48675bbcd48517a74bce2804cec6',
  );
});
