import { deviationsAt } from '../../test/coach/deviations';
import { overlookedBy, storedWrongMove } from './answers';
import { loadBundledCatalogue } from './bundled';

const { find } = loadBundledCatalogue();

test.each([
  ['ngc1arjt', 1, 'c1c7', 'escape'],
  ['vuthixin', 1, 'g7g1', 'capture'],
  ['z1swvb2u', 3, 'c8d8', 'capture'],
  ['4mjw3l9p', 1, 'b6f2', 'parry'],
  ['4mjw3l9p', 7, 'h2f2', 'noThreat'],
  ['4mjw3l9p', 9, 'h2f2', 'counterattack'],
])('in %s at step %d, %s overlooks: %s', (id, step, uci, oversight) => {
  expect(overlookedBy(find(id), step, uci)).toBe(oversight);
});

test.each([
  ['the right move', 1, 'a5c7'],
  ['an illegal move', 1, 'a1a8'],
  ["the opponent's turn", 0, 'e7e6'],
  ['a step past the end', 3, 'c1c7'],
])('%s overlooks nothing', (_, step, uci) => {
  expect(overlookedBy(find('ngc1arjt'), step, uci)).toBeUndefined();
});

test('an unknown id has no stored answer', () => {
  const [{ ply, solution }] = deviationsAt(find('ngc1arjt'), 1);
  expect(storedWrongMove('unknown', ply, solution)).toBeUndefined();
});
