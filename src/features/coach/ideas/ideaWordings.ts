import type { Idea } from '../../../chess/ideas/idea';
import { checkersAfter, checkKindOf, isKingMove, roleMoved } from '../../../chess/ideas/plies';
import { fromOf, toOf } from '../../../chess/move';
import { enemiesAttacking } from '../../../chess/patterns/mateNet';
import { squareName } from '../../../chess/square';
import { lineName } from '../naming';
import { taggedMove } from '../note';
import { changeWordings } from './changeWordings';
import type { Scene } from './scene';

type Of<Kind extends Idea['kind']> = Idea & { readonly kind: Kind };

function attraction(
  { voice, say }: Scene,
  { isGift, gainsCheck, fence, goal, length }: Of<'attraction'>,
): string[] {
  const bait = say(isGift ? 'bait.gift' : 'bait.trade');
  const plain = say('attraction.plain', { bait });
  if (checkKindOf(goal) === 'double') return [say('attraction.doubleCheck', { bait })];
  if (gainsCheck && length > 1) return [say('attraction.gainsCheck', { bait }), plain];
  return fence ? [say('attraction.fenced', { bait, fence: voice.fence(goal.after, fence) }), plain] : [plain];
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

function drive({ voice, say }: Scene, idea: Of<'drive'>): string[] {
  const { before, after } = idea.goal;
  if (!after.isCheck()) return [say('drive.pause', { fence: voice.fence(before, idea.fence) })];
  const fence = voice.fence(after, idea.fence);
  const plain = say('drive.plain', { fence });
  if (idea.length === 1) return [say('drive.mate', { fence }), plain];
  return idea.end === undefined ? [plain] : [say('drive.hunt', { fence, end: squareName(idea.end) }), plain];
}

function threat({ voice, ply, say }: Scene, { goal, length, fence }: Of<'threat'>): string[] {
  const values = { threat: length === 1 ? taggedMove(goal, 'good') : say('threat.long') };
  if (fromOf(goal.move) !== toOf(ply.move)) return [say('threat.plain', values)];
  const arrived = say('threat.arrived', values);
  if (!fence) return [arrived];
  if (fence.kind === 'protects' && fence.ward.square === toOf(goal.move))
    return [say('threat.arrivedBacked', { ...values, piece: voice.piece(goal.after, fence.piece.square) })];
  return [say('threat.arrivedFenced', { ...values, fence: voice.fence(goal.after, fence) }), arrived];
}

function checkParried({ voice, ply, say }: Scene): string[] {
  const { before, move } = ply;
  const taken = enemiesAttacking(before, before.kingOf(before.turn)).find(
    ({ square }) => square === toOf(move),
  );
  if (taken) return [say('checkParried.takes', { checker: voice.role(taken.role) })];
  return [say(isKingMove(ply) ? 'checkParried.steps' : 'checkParried.blocks')];
}

/** Ways to say why a move is played, fullest first. */
export function ideaWordings(scene: Scene, idea: Idea): string[] {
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
      return [say(idea.isLastGuard ? 'recapture.last' : 'recapture.plain')];
    case 'vainBlock':
      return vainBlock(scene, idea);
    case 'drive':
      return drive(scene, idea);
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
