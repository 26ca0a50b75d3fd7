import { Forest } from './forest';
import { findXgboost, parseSavedModel } from './xgboost';

// Two trees as XGBoost 1.7.4 saved them. The chances below are what its own `task=pred` printed.
const TREES = [
  [1, -0.19510137, -1, -0.009933789, 0.801444],
  [0, -0.2575096, 1, -0.0039012362, 0.5512437],
].map((conditions) => ({
  left_children: [1, -1, 3, -1, -1],
  split_indices: [1, 0, 0, 0, 0],
  split_conditions: conditions,
}));

function forestFor(objective, baseScore) {
  const learner = {
    learner_model_param: { base_score: baseScore },
    objective: { name: objective },
    gradient_booster: { model: { trees: TREES } },
  };
  return new Forest(parseSavedModel(JSON.stringify({ learner })));
}

test.each([
  [[-4, -2], 0.214180365],
  [[-1, 1], 0.487563789],
  [[-2, 1], 0.29710272],
  [[0, 0], 0.259936154],
  [[1, 0], 0.379621416],
  [[4, 2], 0.623725176],
])('predicts for %j what XGBoost does', (row, chance) => {
  const logOdds = forestFor('binary:logistic', '3E-1').predict(Int32Array.from(row));
  expect(1 / (1 + Math.exp(-logOdds))).toBeCloseTo(chance, 3);
});

test('a regression starts from its base score', () => {
  expect(forestFor('reg:pseudohubererror', '1.3E3').predict(Int32Array.of(4, 2))).toBeCloseTo(1301.352);
});

test('a trainer that fails gives an error, not a model', async () => {
  const examples = [{ row: Int32Array.of(1), label: 1, weight: 1 }];
  await expect(findXgboost(process.execPath)(examples, {})).rejects.toThrow('Command failed');
});
