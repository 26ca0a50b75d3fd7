import { loadExercises } from '../../../catalogue/exercises';
import { mateLength, solverOf } from '../../../catalogue/puzzle';
import { parseFen } from '../../../chess/fen';
import { parseLine, solverTurns } from '../../../chess/line';
import { MateSearch } from '../../../chess/mateSearch';
import { NO_MOVE } from '../../../chess/move';
import { motifsOf } from '../../../chess/patterns/motifs';
import { namedMateOf } from '../../../chess/patterns/namedMates';
import { MOTIFS, NAMED_MATES } from '../../../chess/patterns/tags';
import { Color } from '../../../chess/piece';
import { isCheckmate } from '../../../chess/rules';
import { fileOf, rankOf, SQUARES } from '../../../chess/square';
import { cropOf } from '../crop';
import { IDEA_LESSONS, MATE_LESSONS } from './contents';

/** What the panel holds on a small phone. */
const LONGEST_WORDS = 230;

const { find } = loadExercises();
const search = new MateSearch();
const lessons = [...MATE_LESSONS, ...IDEA_LESSONS];
const byLengthThenDifficulty = (first, second) =>
  mateLength(first) - mateLength(second) || first.difficulty - second.difficulty;
const occupied = ({ board }) => SQUARES.filter((square) => board[square] !== 0);

test('every named mate and every idea has one lesson', () => {
  expect(MATE_LESSONS.map(({ tag }) => tag).sort()).toEqual([...NAMED_MATES].sort());
  expect(IDEA_LESSONS.map(({ tag }) => tag).sort()).toEqual([...MOTIFS].sort());
});

test('no exercise comes twice', () => {
  const ids = lessons.flatMap(({ example, exercises }) => [example, ...exercises]);
  expect(ids).toEqual([...new Set(ids)]);
});

describe.each(MATE_LESSONS)('$tag', ({ tag, picture, card = picture.fen, exercises }) => {
  test('is the mate in its picture and on its card', () => {
    for (const position of [picture.fen, card].map(parseFen)) {
      expect([position.turn, isCheckmate(position), namedMateOf(position)]).toEqual([Color.Black, true, tag]);
    }
  });

  test("has every piece but White's king in view on its card", () => {
    const position = parseFen(card);
    const { from, to } = cropOf(position);
    const isCut = (square) =>
      [fileOf, rankOf].some((axis) => axis(square) < axis(from) || axis(square) > axis(to));
    expect(
      occupied(position).filter((square) => isCut(square) && square !== position.kingOf(Color.White)),
    ).toEqual([]);
  });

  test('begins with a bare mate in 1', () => {
    const first = find(exercises[0]);
    expect(mateLength(first)).toBe(1);
    expect(occupied(parseFen(first.fen)).length).toBeLessThanOrEqual(10);
  });
});

test.each(IDEA_LESSONS)(
  'the picture of $tag is a shortest forced mate by that idea',
  ({ tag, picture, line }) => {
    const start = parseFen(picture.fen);
    const plies = [{ before: start, move: NO_MOVE, after: start }, ...parseLine(picture.fen, line)];
    solverTurns(plies).forEach(({ before, move }, index, turns) => {
      const left = turns.length - index;
      expect([search.shortestMate(before, left), search.forcesMate(before, move, left)]).toEqual([
        left,
        true,
      ]);
    });
    expect(start.turn).toBe(Color.White);
    expect(motifsOf(plies)).toContain(tag);
  },
);

describe.each(lessons)('the lesson of $tag', ({ tag, words, example, exercises }) => {
  test('shows its pattern in the example and in every exercise', () => {
    expect([example, ...exercises].filter((id) => !find(id)?.tags?.includes(tag))).toEqual([]);
  });

  test('rises through six or more exercises to a combination, with White to play at first', () => {
    const problems = exercises.map(find);
    expect(problems.length).toBeGreaterThanOrEqual(6);
    expect(problems).toEqual([...problems].sort(byLengthThenDifficulty));
    expect(mateLength(problems.at(-1))).toBeGreaterThan(1);
    expect([find(example), ...problems.slice(0, 3)].map(solverOf)).toEqual(Array(4).fill('white'));
  });

  test('has two or three sentences that name the same squares in both languages', () => {
    const squaresIn = (text) => new Set(text.match(/\b[a-h][1-8]\b/g));
    expect(squaresIn(words.es)).toEqual(squaresIn(words.en));
    for (const text of Object.values(words)) {
      expect(text).toMatch(/^([^.]+\.){2,3}$/);
      expect(text.length).toBeLessThanOrEqual(LONGEST_WORDS);
    }
  });
});
