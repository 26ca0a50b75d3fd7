import {
  expectFence,
  expectMate,
  expectVariation,
  gameOf,
  holdersOf,
  kingIn,
  landingOf,
  movesOf,
  nameOf,
  originOf,
  reachOf,
  sampleLines,
  waiting,
  without,
} from '../../../test/coach/ideaReferee';
import { chessJsMates } from '../../../test/coach/referees';
import { formatFen } from '../fen';
import { solverTurns } from '../line';
import { formatUci } from '../uci';
import { ideaOf } from './ideaOf';

const CASES_OF_EACH_KIND = 25;

const cases = sampleLines(15, 1500).flatMap((line) =>
  solverTurns([...line.keys()].slice(0, -1)).map((index) => {
    const [ply, reply, ...rest] = line.slice(index);
    return { ply, reply, rest, ...ideaOf(line, index) };
  }),
);

function played(game, { move }) {
  game.move(formatUci(move));
  return game;
}

/** With the guard back where it stood, it answers the goal; as things are, it cannot. */
function expectLostGuard({ ply, goal, guard, wouldMate }) {
  const [home, target] = [guard.piece.square, guard.target].map(nameOf);
  const restored = gameOf(goal.after);
  expect(reachOf(restored, home)).not.toContain(target);
  restored.put(gameOf(ply.before).get(home), home);
  expect(reachOf(restored, home)).toContain(target);
  if (wouldMate) {
    const answers = movesOf(played(gameOf(ply.before), goal));
    expect(new Set(answers.map(({ from }) => from))).toEqual(new Set([home]));
  }
}

function expectPin(position, { piece, pinner, target }) {
  const [home, square] = [piece.square, target].map(nameOf);
  const game = gameOf(position);
  expect(reachOf(game, home)).toEqual([]);
  expect(without(position, home).attackers(kingIn(game), waiting(game))).toContain(nameOf(pinner.square));
  game.put({ type: 'n', color: waiting(game) }, nameOf(pinner.square));
  expect(reachOf(game, home)).toContain(square);
}

/** Played at once, the goal would have left the king these moves and the defender no other. */
function expectOnlyEscapes({ ply, goal, wouldMate }, squares) {
  if (!wouldMate) return;
  const answers = movesOf(played(gameOf(ply.before), goal));
  expect(answers.map(({ piece, to }) => piece + to).sort()).toEqual(
    squares.map((square) => `k${square}`).sort(),
  );
}

function expectHold(idea, squares) {
  const { ply, goal, piece } = idea;
  for (const square of squares) expect(holdersOf(goal.after, square)).toEqual([nameOf(piece.square)]);
  expect(gameOf(ply.after).get(nameOf(piece.square))).toEqual(gameOf(goal.after).get(nameOf(piece.square)));
  expectOnlyEscapes(idea, squares);
}

/** The path is open, and the obstacle put back would close it. */
function expectOpenedPath({ ply, goal, obstacle, path, wouldMate }) {
  const [user, end, home] = [path.user.square, path.to, obstacle.square].map(nameOf);
  const travels = user === originOf(goal);
  const game = travels ? gameOf(goal.before) : without(goal.after, kingIn(gameOf(goal.after)));
  const solver = gameOf(ply.before).turn();
  const isOpen = () =>
    travels ? reachOf(game, user).includes(end) : game.attackers(end, solver).includes(user);
  expect(isOpen()).toBe(true);
  game.put({ type: 'n', color: solver }, home);
  expect(isOpen()).toBe(false);
  if (wouldMate) expect(played(without(ply.before, home), goal).isCheckmate()).toBe(true);
}

const describeMove = (ply) => gameOf(ply.before).move(formatUci(ply.move));
const takersOf = (ply) => movesOf(gameOf(ply.after)).filter(({ to }) => to === landingOf(ply));
const exitsAfter = ({ after }) => reachOf(gameOf(after), kingIn(gameOf(after)));

const CLAIMS = {
  deflection(idea) {
    expect(originOf(idea.reply)).toBe(nameOf(idea.guard.piece.square));
    expect(reachOf(gameOf(idea.goal.after), landingOf(idea.reply))).not.toContain(nameOf(idea.guard.target));
    if (describeMove(idea.reply).piece !== 'k') return expectLostGuard(idea);
    const before = gameOf(idea.ply.before);
    expect(before.attackers(landingOf(idea.goal), waiting(before))).toContain(originOf(idea.reply));
    expect(gameOf(idea.goal.after).attackers(landingOf(idea.goal), before.turn())).toEqual([]);
  },
  capturingDefender(idea) {
    expect(landingOf(idea.ply)).toBe(nameOf(idea.guard.piece.square));
    expectLostGuard(idea);
  },
  interference({ ply, reply, goal, guard, by }) {
    const [home, target] = [guard.piece.square, guard.target].map(nameOf);
    expect(reachOf(gameOf(goal.after), home)).not.toContain(target);
    expect(reachOf(without(goal.after, landingOf(by === 'move' ? ply : reply)), home)).toContain(target);
  },
  pinMade: ({ goal, pin }) => expectPin(goal.after, pin),
  pinUsed: ({ ply, pin }) => expectPin(ply.after, pin),
  selfBlock(idea) {
    const { ply, reply, goal } = idea;
    const square = landingOf(reply);
    const holders = holdersOf(goal.after, square);
    expect(holders.filter((holder) => holder !== landingOf(ply))).toEqual([]);
    expect(gameOf(goal.after).get(square)).toEqual(gameOf(reply.after).get(square));
    const unblocked = without(goal.after, square, ...holders);
    expect(reachOf(unblocked, kingIn(unblocked))).toContain(square);
    expectOnlyEscapes(idea, [square]);
  },
  squareCleared({ ply, goal, wouldMate }) {
    expect(landingOf(goal)).toBe(originOf(ply));
    expect(gameOf(ply.before).get(originOf(goal))).toEqual(gameOf(goal.before).get(originOf(goal)));
    if (wouldMate) expect(played(without(ply.before, originOf(ply)), goal).isCheckmate()).toBe(true);
  },
  lineCleared(idea) {
    expect(nameOf(idea.obstacle.square)).toBe(originOf(idea.ply));
    expectOpenedPath(idea);
  },
  lineOpened(idea) {
    expect(nameOf(idea.obstacle.square)).toBe(originOf(idea.reply));
    expectOpenedPath(idea);
  },
  cover: (idea) => expectHold(idea, idea.squares.map(nameOf)),
  support: (idea) => expectHold(idea, [landingOf(idea.goal)]),
  attraction({ ply, reply, goal, fence, gainsCheck }) {
    expect(describeMove(reply)).toMatchObject({ piece: 'k', to: landingOf(ply) });
    if (gainsCheck) expect(holdersOf(goal.after, landingOf(ply))).toEqual([landingOf(goal)]);
    expectFence(goal.after, fence);
  },
  poisoned({ ply, variation }) {
    expect(landingOf(variation.defence)).toBe(landingOf(ply));
    expectVariation(ply.after, variation);
  },
  recapture({ ply, reply, goal }) {
    expect([reply, goal].map(landingOf)).toEqual([landingOf(ply), landingOf(ply)]);
    expect(describeMove(goal).captured).toBeDefined();
  },
  xRay({ ply, reply, goal }) {
    const backers = (game) => game.attackers(landingOf(ply), waiting(game));
    expect(backers(gameOf(ply.after))).not.toContain(originOf(goal));
    expect(backers(without(ply.after, originOf(reply)))).toContain(originOf(goal));
  },
  vainBlock({ ply, reply, goal, exits, fence }) {
    const block = describeMove(reply);
    expect([block.captured, describeMove(goal).captured]).toEqual([
      undefined,
      block.promotion ?? block.piece,
    ]);
    expect(takersOf(goal)).toEqual([]);
    expect(exits.map(nameOf).sort()).toEqual(exitsAfter(ply));
    expectFence(ply.after, fence);
  },
  target({ reply, goal }) {
    expect(describeMove(goal).captured).toBe(gameOf(reply.after).get(landingOf(reply)).type);
    expect(gameOf(goal.after).get(landingOf(reply))?.color).not.toBe(describeMove(reply).color);
  },
  drive({ reply, rest, goal, fence, end }) {
    expect(describeMove(reply).piece).toBe('k');
    expectFence(goal.after.isCheck() ? goal.after : reply.after.afterPass(), fence);
    if (end !== undefined) expect(kingIn(gameOf(rest.at(-1).after))).toBe(nameOf(end));
  },
  squeeze({ reply, goal, exits }) {
    expect(describeMove(reply).piece).toBe('k');
    expect(exits.map(nameOf).sort()).toEqual(exitsAfter(goal));
  },
  approach({ ply, goal }) {
    expect(originOf(goal)).toBe(landingOf(ply));
    expect(reachOf(gameOf(ply.before), originOf(ply))).not.toContain(landingOf(goal));
  },
  threat({ goal, timing, fence }) {
    expect(timing).toBe('threat');
    expectFence(goal.after, fence);
  },
  checkParried: ({ ply, timing }) => expect([gameOf(ply.before).isCheck(), timing]).toEqual([true, 'threat']),
  zugzwang({ ply, length }) {
    expect(chessJsMates(gameOf(ply.after.afterPass()), length)).toBe(false);
    expectMate(ply, length + 1);
  },
};

function expectAim({ ply, rest, goal, timing, length }) {
  if (timing === 'threat') {
    expect(formatFen(goal.before)).toBe(formatFen(ply.after.afterPass()));
    expectMate(goal, length);
  } else {
    expect(rest.indexOf(goal)).toBe(rest.length + 1 - 2 * length);
    expect(goal === rest[0]).toBe(timing === 'next');
  }
}

test.each(Object.keys(CLAIMS))('chess.js bears out what "%s" claims', (kind) => {
  const ideas = cases.filter((idea) => idea.kind === kind).slice(0, CASES_OF_EACH_KIND);
  expect(ideas.length).toBeGreaterThanOrEqual(3);
  for (const idea of ideas) {
    try {
      expectAim(idea);
      CLAIMS[kind](idea);
    } catch (error) {
      error.message = `${formatUci(idea.ply.move)} in ${formatFen(idea.ply.before)}\n${error.message}`;
      throw error;
    }
  }
});

test('at least 97% of the moves before the last have an idea', () => {
  expect(cases.filter(({ kind }) => kind in CLAIMS).length / cases.length).toBeGreaterThan(0.97);
});
