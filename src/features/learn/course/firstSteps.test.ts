import { mateLength, solverOf } from '../../../catalogue/puzzle';
import { parseFen } from '../../../chess/fen';
import { parseLine } from '../../../chess/line';
import { MateSearch } from '../../../chess/mateSearch';
import { toOf } from '../../../chess/move';
import { TAGS } from '../../../chess/patterns/tags';
import { capturedBy, isCheckmate, isStalemate, legalMoves } from '../../../chess/rules';
import { parseSquare } from '../../../chess/square';
import { formatUci, parseUci } from '../../../chess/uci';
import { CHAPTERS, FIRST_STEPS, type FirstStep, isFirstStep } from '../firstSteps';
import { FIRST_LESSONS } from './contents';
import { exerciseOf } from './course';
import { TOUR } from './tour';

const STEPS = Object.values(FIRST_LESSONS).flat();
const PICTURES = STEPS.filter((step) => step.kind === 'picture');

const exercisesOf = (lesson: FirstStep) =>
  FIRST_LESSONS[lesson].flatMap((step) => (step.kind === 'exercise' ? exerciseOf(step.exercise) : []));

test('no lesson shares its id with a pattern, and each opens on a picture and has five tasks or more', () => {
  expect(TAGS.filter(isFirstStep)).toEqual([]);
  for (const steps of Object.values(FIRST_LESSONS)) {
    expect(steps[0].kind).toBe('picture');
    expect(steps.at(-1)?.kind).not.toBe('picture');
    expect(steps.filter(({ kind }) => kind !== 'picture').length).toBeGreaterThanOrEqual(5);
  }
});

test('every picture shows what its caption says', () => {
  const search = new MateSearch();
  const untrue = PICTURES.filter(({ fen, shows, arrows = [], line = arrows }) => {
    const position = parseFen(fen);
    const matesIn = (length) =>
      search.shortestMate(position, length) === length &&
      search.forcesMate(position, parseUci(position, line[0]), length);
    const proofs = {
      check: () => position.isCheck() && !isCheckmate(position),
      mate: () => isCheckmate(position),
      stalemate: () => isStalemate(position),
      mateInOne: () => matesIn(1),
      mateInTwo: () => matesIn(2),
    };
    return shows ? !proofs[shows]() : position.isCheck();
  });
  expect(untrue).toEqual([]);
});

test('every arrow is a move or an attack, and every line ends in mate', () => {
  const untrue = PICTURES.filter(({ fen, arrows = [], line }) => {
    const position = parseFen(fen);
    const holds = (arrow) =>
      legalMoves(position).some((move) => formatUci(move).startsWith(arrow)) ||
      position.attacks(parseSquare(arrow.slice(0, 2)), parseSquare(arrow.slice(2)));
    return !arrows.every(holds) || (line && !isCheckmate(parseLine(fen, line).at(-1)!.after));
  });
  expect(untrue).toEqual([]);
});

test('the words are short, and name the same squares in both languages', () => {
  const squaresIn = (text) => text.match(/\b[a-h][1-8]\b/g);
  for (const { en, es } of STEPS.flatMap((step) => ('words' in step && step.words) || [])) {
    expect([es, squaresIn(es)]).toEqual([es, squaresIn(en)]);
    expect(en.split(/[.:?!] /).filter((sentence) => sentence.split(' ').length > 16)).toEqual([]);
  }
});

test('the exercises exist, are met once, and are of the kind that their lesson announces', () => {
  const all = FIRST_STEPS.flatMap(exercisesOf);
  expect(new Set(all).size).toBe(all.length);
  expect(new Set(CHAPTERS.realGames.flatMap(exercisesOf).map(mateLength))).toEqual(new Set([1]));
  for (const lesson of FIRST_STEPS.slice(0, -1)) {
    for (const exercise of exercisesOf(lesson)) {
      const [, first, reply] = parseLine(exercise.fen, exercise.moves);
      expect(solverOf(exercise)).toBe(lesson === 'asBlack' ? 'black' : 'white');
      expect(mateLength(exercise)).toBeLessThanOrEqual(2);
      expect(first.after.isCheck()).toBe(lesson !== 'closeTheDoor');
      if (lesson === 'closeTheDoor') expect(capturedBy(first.before, first.move)).toBe(0);
      if (lesson === 'giveToMate') expect(toOf(reply.move)).toBe(toOf(first.move));
    }
  }
});

test('a mate in 2 has one first move, no shorter mate, and a line that ends in mate', () => {
  const search = new MateSearch();
  for (const { id, fen, moves } of FIRST_STEPS.flatMap(exercisesOf).filter(
    (problem) => mateLength(problem) === 2,
  )) {
    const [, { before }, , last] = parseLine(fen, moves);
    const proof = [
      id,
      search.matingMoves(before, 2).map(formatUci),
      search.canMate(before, 1),
      isCheckmate(last.after),
    ];
    expect(proof).toEqual([id, [moves[1]], false, true]);
  }
});

test('the tour goes wrong with a check that can be answered, in a mate in 1 for White', () => {
  const exercise = exerciseOf(TOUR.exercise);
  const [, mistake] = parseLine(exercise.fen, [exercise.moves[0], TOUR.mistake, TOUR.defence]);
  expect([solverOf(exercise), mateLength(exercise), mistake.after.isCheck()]).toEqual(['white', 1, true]);
});
