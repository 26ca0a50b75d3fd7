import { accuracyOn, splitMates } from './evaluation';

const mate = (id, length = 1, rating = 1500) => ({ id, fen: '', moves: Array(2 * length).fill(''), rating });

describe('splitMates', () => {
  const mates = Array.from({ length: 2000 }, (_, index) => mate(`id${index}`));
  const { training, heldOut } = splitMates(mates, false);

  test('holds out about a tenth, whatever the order of the file', () => {
    expect(heldOut.length / mates.length).toBeCloseTo(0.1, 1);
    expect(training).toEqual(mates.filter((each) => !heldOut.includes(each)));
    expect(splitMates([...mates].reverse(), false).heldOut.reverse()).toEqual(heldOut);
  });

  test('tunes on the training rows alone', () => {
    const tuning = splitMates(mates, true);
    expect(tuning.heldOut.length / mates.length).toBeCloseTo(0.1, 1);
    expect(tuning.training.length + tuning.heldOut.length).toBe(training.length);
    expect([...tuning.training, ...tuning.heldOut].filter((each) => heldOut.includes(each))).toEqual([]);
  });
});

test('accuracyOn counts each theme alike and takes levels by the prediction', () => {
  const predictions = { first: 1000, second: 1700, third: 1400, long: 2300 };
  const mates = [
    mate('first', 1, 1300),
    mate('second', 1, 1900),
    mate('third', 1, 1300),
    mate('long', 7, 1900),
  ];
  expect(accuracyOn(mates, ({ id }) => predictions[id])).toEqual({
    M1: { rows: 3, error: 200, bias: -133.3 },
    M5P: { rows: 1, error: 400, bias: 400 },
    'Mean of the themes': { rows: 4, error: 300, bias: 133.3 },
    INT: { rows: 2, error: 150, bias: -50 },
    HIGH: { rows: 1, error: 400, bias: 400 },
  });
});
