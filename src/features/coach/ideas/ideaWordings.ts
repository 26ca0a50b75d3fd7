import type { Fence } from '../../../chess/ideas/cage';
import type { Aim, Idea } from '../../../chess/ideas/idea';
import { fromOf, promotionOf, toOf } from '../../../chess/move';
import { Role, roleOf } from '../../../chess/piece';
import { checkersAfter, checkKindOf, isKingMove, roleMoved } from '../../../chess/plies';
import { capturedBy } from '../../../chess/rules';
import { squareName } from '../../../chess/square';
import { lineName } from '../naming';
import { taggedMove } from '../note';
import { changeWordings } from './changeWordings';
import type { Scene } from './scene';

type Of<Kind extends Idea['kind']> = Idea & { readonly kind: Kind };

function isBacking(fence: Fence, { goal }: Aim): fence is Fence & { kind: 'protects' } {
  return fence.kind === 'protects' && fence.ward.square === toOf(goal.move);
}

/** What awaits the king on the square that it is brought to. */
function ambush({ voice, say }: Scene, aim: Aim, fence: Fence): string {
  const { before, move, after } = aim.goal;
  const prey = capturedBy(before, move);
  const values = { fence: voice.fence(after, fence) };
  if (checkKindOf(aim.goal) === 'double') return say('ambush.double');
  if (aim.length === 1) return say('ambush.mate', values);
  if (prey && fence.kind === 'blocked') return say('ambush.capture', { prey: voice.role(roleOf(prey)) });
  if (isBacking(fence, aim)) return say('ambush.backed', { piece: voice.piece(after, fence.piece.square) });
  return say('ambush.fenced', values);
}

function attraction(scene: Scene, idea: Of<'attraction'>): string[] {
  const { say } = scene;
  const bait = say(idea.isGift ? 'bait.gift' : 'bait.trade');
  const plain = say('attraction.plain', { bait });
  if (checkKindOf(idea.goal) === 'double') return [`${bait}. ${say('ambush.double')}`];
  if (idea.gainsCheck && idea.length > 1) return [say('attraction.gainsCheck', { bait }), plain];
  return idea.fence ? [`${bait}. ${ambush(scene, idea, idea.fence)}`, plain] : [plain];
}

function vainBlock({ voice, ply, reply, say }: Scene, { exits, fence }: Of<'vainBlock'>): string[] {
  const blocker = voice.role(roleMoved(reply));
  if (exits.length > 0) return [say('vainBlock.free', { blocker, exits: voice.squares(exits) })];
  const place = lineName(voice.t, checkersAfter(ply)[0], toOf(reply.move));
  const stuck = say('vainBlock.stuck', { blocker, place });
  return fence
    ? [say('vainBlock.fenced', { blocker, fence: voice.fence(ply.after, fence) }), stuck]
    : [stuck];
}

function drive(scene: Scene, idea: Of<'drive'>): string[] {
  const { voice, say } = scene;
  const { before, after } = idea.goal;
  if (!after.isCheck()) return [say('drive.pause', { fence: voice.fence(before, idea.fence) })];
  const sequel = ambush(scene, idea, idea.fence);
  const wordings = [say('drive.plain', { sequel }), say('drive.brief')];
  return idea.end === undefined
    ? wordings
    : [say('drive.hunt', { sequel, end: squareName(idea.end) }), ...wordings];
}

function threat({ voice, ply, say }: Scene, idea: Of<'threat'>): string[] {
  const { goal, length, fence } = idea;
  const values = { threat: length === 1 ? taggedMove(goal, 'good') : say('threat.long') };
  if (fromOf(goal.move) !== toOf(ply.move)) return [say('threat.plain', values)];
  const arrived = say('threat.arrived', values);
  if (!fence) return [arrived];
  if (isBacking(fence, idea))
    return [say('threat.arrivedBacked', { ...values, piece: voice.piece(goal.after, fence.piece.square) })];
  return [say('threat.arrivedFenced', { ...values, fence: voice.fence(goal.after, fence) }), arrived];
}

function checkParried({ voice, ply, say }: Scene): string[] {
  const { before, move } = ply;
  const taken = capturedBy(before, move);
  // Only the king can get out of check by taking some other piece.
  if (taken && (!isKingMove(ply) || before.attacks(toOf(move), fromOf(move))))
    return [
      say('checkParried.takes', { mover: voice.ownRole(roleMoved(ply)), checker: voice.role(roleOf(taken)) }),
    ];
  return [say(isKingMove(ply) ? 'checkParried.steps' : 'checkParried.blocks')];
}

function reasons(scene: Scene, idea: Idea): string[] {
  const { voice, ply, say } = scene;
  switch (idea.kind) {
    case 'attraction':
      return attraction(scene, idea);
    case 'pinUsed': {
      const [guard, pinner] = [idea.pin.piece, idea.pin.pinner].map(({ square }) =>
        voice.piece(ply.after, square),
      );
      return [say('pinUsed', { guard, pinner, cannot: voice.duty('cannot', idea.pin) })];
    }
    case 'poisoned':
      return [say('poisoned', { variation: voice.variation(idea.variation) })];
    case 'recapture':
      return [say(idea.isGift ? 'recapture.gift' : 'recapture.trade')];
    case 'vainBlock':
      return vainBlock(scene, idea);
    case 'drive':
      return drive(scene, idea);
    case 'squeeze':
      return [
        idea.exits.length > 0
          ? say('squeeze.some', { exits: voice.squares(idea.exits) })
          : say('squeeze.none'),
      ];
    case 'threat':
      return threat(scene, idea);
    case 'checkParried':
      return checkParried(scene);
    case 'xRay':
    case 'target':
    case 'approach':
    case 'zugzwang':
    case 'unexplained':
      return [say(idea.kind)];
    default:
      return changeWordings(scene, idea);
  }
}

/** Ways to say why a move is played, fullest first. */
export function ideaWordings(scene: Scene, idea: Idea): string[] {
  const { ply, say } = scene;
  const wordings = reasons(scene, idea);
  const needsKnight = promotionOf(ply.move) === Role.Knight && checkKindOf(ply) === 'direct';
  return needsKnight ? [...wordings.map((reason) => `${say('knight')} ${reason}`), ...wordings] : wordings;
}
