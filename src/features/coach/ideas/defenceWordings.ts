import type { Resistance } from '../../../chess/ideas/resistance';
import { movesIn, type Ply } from '../../../chess/line';
import { toOf } from '../../../chess/move';
import { roleOf } from '../../../chess/piece';
import { checkKindOf, isKingMove, isTakenBy, roleMoved } from '../../../chess/plies';
import { capturedBy } from '../../../chess/rules';
import { squareName } from '../../../chess/square';
import { lineName } from '../naming';
import { taggedMove } from '../note';
import type { Voice } from './voice';

type Of<Kind extends Resistance['kind']> = Resistance & { readonly kind: Kind };

function onlyMove(voice: Voice, [ply, reply]: readonly Ply[]): string {
  const check = checkKindOf(ply);
  const taken = capturedBy(reply.before, reply.move);
  const values = { to: squareName(toOf(reply.move)), mover: voice.role(roleMoved(reply)) };
  if (!check) return voice.say('defence.only.quiet', { side: voice.defender(), reply: taggedMove(reply) });
  if (check === 'double') return voice.say('defence.only.double', values);
  if (!isKingMove(reply)) return voice.say(taken ? 'defence.only.takes' : 'defence.only.blocks', values);
  return taken
    ? voice.say('defence.only.kingTakes', { taken: voice.role(roleOf(taken)) })
    : voice.say('defence.only.steps', values);
}

function forced(voice: Voice, line: readonly Ply[], { fence }: Of<'forced'>): string[] {
  const only = onlyMove(voice, line);
  const plain = voice.say('defence.forced.plain', { only });
  if (!fence) return [plain];
  return [
    voice.say('defence.forced.fenced', { only, fence: voice.fence(line[0].after, fence, 'fenced') }),
    plain,
  ];
}

function choice(voice: Voice, line: readonly Ply[], { others, variations }: Of<'choice'>): string[] {
  const [first, second] = variations.map((variation) => voice.variation(variation));
  const length = movesIn(line) - 1;
  if (!first) return [voice.say('defence.choice.unshown', { length })];
  const verdict = variations.every(({ mate }) => mate.length < length) ? 'faster' : 'noBetter';
  if (others === 1) return [voice.say(`defence.choice.one.${verdict}`, { first })];
  const brief = voice.say('defence.choice.oneOfMany', { first });
  if (!second) return [brief];
  return [
    voice.say(others === 2 ? `defence.choice.two.${verdict}` : 'defence.choice.twoOfMany', { first, second }),
    voice.say('defence.choice.twoBare', { first, second }),
    brief,
  ];
}

function parryCost(
  voice: Voice,
  [, reply, next]: readonly Ply[],
  { threat, concession }: Of<'parry'>,
): string {
  const values = {
    threat: taggedMove(threat),
    goal: taggedMove(next, 'good'),
    to: squareName(toOf(reply.move)),
  };
  switch (concession?.kind) {
    case 'deflection': {
      const { piece, target } = concession.guard;
      return voice.say('defence.parry.deflection', {
        ...values,
        guard: voice.role(piece.role),
        target: squareName(target),
      });
    }
    case 'lineOpened': {
      const { user, to } = concession.path;
      return voice.say('defence.parry.lineOpened', { ...values, place: lineName(voice.t, user.square, to) });
    }
    case 'selfBlock':
      return voice.say('defence.parry.selfBlock', values);
    default:
      if (isTakenBy(reply, next))
        return voice.say('defence.parry.loses', { ...values, mover: voice.landed(reply) });
      return voice.say(next.move === threat.move ? 'defence.parry.delay' : 'defence.parry.plain', values);
  }
}

/** Ways to say whether the second move of a line is forced and what happens otherwise, fullest first. */
export function defenceWordings(voice: Voice, line: readonly Ply[], resistance: Resistance): string[] {
  switch (resistance.kind) {
    case 'forced':
      return forced(voice, line, resistance);
    case 'choice':
      return choice(voice, line, resistance);
    case 'parry': {
      const cost = parryCost(voice, line, resistance);
      return [`${cost} ${voice.say('defence.nothingBetter')}`, cost];
    }
    case 'resigned': {
      const first = voice.variation(resistance.variation);
      return [voice.say('defence.resigned', { threat: taggedMove(resistance.threat), first })];
    }
    default:
      return [
        voice.say(`defence.${resistance.kind}`, {
          threat: taggedMove(resistance.threat, 'good'),
          side: voice.defender(),
        }),
      ];
  }
}
