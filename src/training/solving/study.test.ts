import { finish } from '../../../test/coach/deviations';
import { PITFALLS } from '../../../test/pitfallPuzzles';
import { formatUci, parseUci } from '../../chess/uci';
import { judge } from './judgement';
import { replay } from './play';
import {
  beginStudy,
  invite,
  lineOf,
  lineToJudge,
  shownPosition,
  stepTo,
  tryMove,
  turnTo,
  withJudgement,
} from './study';

const problem = PITFALLS.backRankInTwo;
const uciOf = (study) => lineOf(study).map(({ move }) => formatUci(move));
const tried = (study, uci) => tryMove(study, parseUci(shownPosition(study), uci));

const judgementOf = (study) => finish(judge(study, lineToJudge(study)));
const answered = (study) => withJudgement(study, lineToJudge(study), judgementOf(study));
const afterMistake = () => answered(beginStudy(problem, replay(problem, { step: 1, uci: 'e2d3' })));

test('a stored wrong move opens on that move, with its defence still to step to', () => {
  expect(uciOf(afterMistake())).toEqual(['a7a6', 'e2d3', expect.stringMatching(/^d8/)]);
  expect(afterMistake()).toMatchObject({ view: 'mistake', shown: 2, knowsSolution: false });
});

test.each([undefined, { step: 1, uci: 'a1a8' }, { step: 2, uci: 'd8e8' }, { step: 99, uci: 'e2e7' }])(
  'a result with the wrong move %j opens before the first move',
  (wrongMove) => {
    expect(beginStudy(problem, replay(problem, wrongMove))).toMatchObject({ view: 'solution', shown: 1 });
  },
);

test('the player plays on after the defence, the app answers, and one turn leads back', () => {
  const atDefence = tried(afterMistake(), uciOf(afterMistake())[2]);
  expect(atDefence).toMatchObject({ shown: 3 });
  expect(atDefence.own).toBeUndefined();
  const waiting = tried(atDefence, 'h2h3');
  expect(tried(waiting, 'h7h6')).toBe(waiting);
  expect(answered(waiting).shown).toBe(5);
  expect(turnTo(answered(waiting), 'mistake')).toMatchObject({
    own: undefined,
    shown: 3,
    knowsSolution: false,
  });
});

test('the right move is answered with the defence, and the rest stays hidden', () => {
  const study = tried(stepTo(afterMistake(), 1), 'e2e8');
  expect(judgementOf(study).kind).toBe('right');
  expect(uciOf(answered(study))).toEqual(['a7a6', 'e2e8', 'd8e8']);
  expect(answered(study).knowsSolution).toBe(false);
});

test('a late answer neither moves a board that has been stepped back nor joins another line', () => {
  const study = tried(stepTo(afterMistake(), 1), 'e2e8');
  const arrive = (later) => withJudgement(later, lineToJudge(study), judgementOf(study));
  expect(arrive(stepTo(study, 1)).shown).toBe(1);
  for (const later of [turnTo(study, 'mistake'), tried(stepTo(study, 1), 'h2h3')])
    expect(arrive(later)).toBe(later);
});

test('Solution opens on the move that was missed, and What if? goes where there is a choice', () => {
  const solution = turnTo(afterMistake(), 'solution');
  expect(uciOf(solution)).toEqual(problem.moves);
  expect(solution).toMatchObject({ shown: 2, knowsSolution: true });
  expect(invite(afterMistake()).shown).toBe(3);
  expect(invite(solution).shown).toBe(1);
  expect(invite(stepTo(solution, 4)).shown).toBe(3);
});
