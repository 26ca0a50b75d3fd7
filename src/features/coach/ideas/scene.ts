import type { Idea } from '../../../chess/ideas/idea';
import type { Ply } from '../../../chess/line';
import { fromOf, toOf } from '../../../chess/move';
import { roleOf } from '../../../chess/piece';
import { checkKindOf, roleLanded } from '../../../chess/plies';
import { capturedBy } from '../../../chess/rules';
import { squareName } from '../../../chess/square';
import { taggedMove } from '../note';
import type { IdeaKey, Values, Voice } from './voice';

type MoveKey = IdeaKey extends infer Key ? (Key extends `move.${infer Rest}` ? Rest : never) : never;

/** A move of the solver's, ready to be put into words. */
export interface Scene {
  readonly voice: Voice;
  readonly ply: Ply;
  readonly reply: Ply;
  /** Fills in whatever any sentence about the move may mention. */
  say(key: MoveKey, values?: Values): string;
}

export function sceneOf(voice: Voice, [ply, reply]: readonly Ply[], idea: Idea): Scene {
  const { length, timing, wouldMate } = idea;
  const goal = taggedMove(idea.goal, 'good');
  const mate = goal.replace('#', '');
  const check = voice.say(`check.${checkKindOf(ply) ?? 'direct'}`);
  const replyTo = squareName(toOf(reply.move));
  const lost = capturedBy(reply.before, reply.move);
  const drives = lost
    ? voice.say('drives.taking', { check, replyTo, lost: voice.role(roleOf(lost)) })
    : voice.say('drives.plain', { check, replyTo });
  const shared: Values = {
    goal,
    mate,
    early: taggedMove(idea.goal).replace('#', '+'),
    length,
    wish: wouldMate ? voice.say('wish.mate', { goal: mate }) : voice.say('wish.plan', { goal }),
    then: voice.say(`then.${timing === 'threat' && length > 1 ? 'longThreat' : timing}`, { goal, length }),
    check,
    drives,
    mover: voice.ownRole(roleLanded(ply)),
    to: squareName(toOf(ply.move)),
    side: voice.defender(),
    reply: taggedMove(reply, 'defence'),
    replier: voice.piece(reply.before, fromOf(reply.move)),
    replyTo,
    follower: voice.piece(idea.goal.before, fromOf(idea.goal.move)),
    target: squareName(toOf(idea.goal.move)),
  };
  return { voice, ply, reply, say: (key, values) => voice.say(`move.${key}`, { ...shared, ...values }) };
}
