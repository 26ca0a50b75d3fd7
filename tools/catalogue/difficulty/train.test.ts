import { MATES } from '../../../test/difficulty/mates';
import { MODEL_PATH, readModel } from './model';
import { trainModel } from './train';

const mates = [
  { id: 'short', ...MATES.mateInOne, rating: 1100 },
  { id: 'long', ...MATES.doubleCheck, rating: 2200 },
];

async function examplesByStage() {
  const stages = [];
  const recordingTrainer = async (examples) => {
    stages.push([...examples]);
    return { base: 0, roots: [], columns: [], values: [], jumps: [] };
  };
  await trainModel(mates, recordingTrainer, () => undefined);
  return stages;
}

test('teaches moves by whether they are right, then turns and puzzles by rating', async () => {
  const [moves, turns, puzzles] = await examplesByStage();
  expect(moves.filter(({ label }) => label === 1)).toHaveLength(5);
  expect(moves.filter(({ label }) => label === 0).length).toBeGreaterThan(10);
  expect(turns.map(({ label }) => label)).toEqual([1100, 2200, 2200, 2200, 2200]);
  expect(puzzles).toMatchObject([
    { label: 1100, weight: 1 },
    { label: 2200, weight: 2 },
  ]);
});

test('the rows of a stage have one width, which holds every column that the committed model asks for', async () => {
  const { instinct, turn, puzzle } = readModel(MODEL_PATH);
  const stages = await examplesByStage();
  [instinct, turn, puzzle].forEach(({ columns }, stage) => {
    const [width, ...otherWidths] = new Set(stages[stage].map(({ row }) => row.length));
    expect(otherWidths).toEqual([]);
    expect(columns.filter((column) => column >= width)).toEqual([]);
  });
});
