import {
  expectFence,
  expectVariation,
  gameOf,
  movesOf,
  originOf,
  sampleLines,
} from '../../../test/coach/ideaReferee';
import { formatUci } from '../uci';
import { resistanceOf } from './resistance';

const CASES_OF_EACH_KIND = 15;

const cases = sampleLines(3, 150).flatMap((line) =>
  line.flatMap((reply, index) =>
    index > 0 && index % 2 === 0 ? { reply, ...resistanceOf(line, index) } : [],
  ),
);

function isMatedBy(game, threat) {
  return movesOf(game, originOf(threat)).some(
    ({ lan, san }) => lan === formatUci(threat.move) && san.endsWith('#'),
  );
}

function allows(position, san, threat) {
  const game = gameOf(position);
  game.move(san);
  return isMatedBy(game, threat);
}

const CLAIMS = {
  forced({ reply, fence }) {
    expect(gameOf(reply.before).moves()).toHaveLength(1);
    expectFence(reply.before, fence);
  },
  choice({ reply, others, variations }) {
    expect(gameOf(reply.before).moves()).toHaveLength(others + 1);
    expect(variations.map(({ defence }) => defence.move)).not.toContain(reply.move);
    for (const variation of variations) expectVariation(reply.before, variation);
  },
  parry: ({ reply, threat }) => expect(isMatedBy(gameOf(reply.after), threat)).toBe(false),
  spiteCheck({ reply, threat }) {
    expect([gameOf(reply.after).isCheck(), isMatedBy(gameOf(reply.after), threat)]).toEqual([true, false]);
  },
  helpless({ reply: { before }, threat }) {
    expect(
      gameOf(before)
        .moves()
        .filter((san) => !allows(before, san, threat)),
    ).toEqual([]);
  },
  resigned({ reply, threat, variation }) {
    expect([reply, variation.defence].map(({ after }) => isMatedBy(gameOf(after), threat))).toEqual([
      true,
      false,
    ]);
    expectVariation(reply.before, variation);
  },
};

test.each(Object.keys(CLAIMS))('chess.js bears out what "%s" claims of a defence', (kind) => {
  const defences = cases.filter((defence) => defence.kind === kind).slice(0, CASES_OF_EACH_KIND);
  expect(defences.length).toBeGreaterThanOrEqual(3);
  for (const defence of defences) {
    if (defence.threat)
      expect(isMatedBy(gameOf(defence.reply.before.afterPass()), defence.threat)).toBe(true);
    CLAIMS[kind](defence);
  }
});
