import type { Aim, Change } from '../../../chess/ideas/idea';
import { fromOf, toOf } from '../../../chess/move';
import { Role, roleOf } from '../../../chess/piece';
import { isKingMove, roleLanded } from '../../../chess/plies';
import { capturedBy, legalMoves } from '../../../chess/rules';
import { squareName } from '../../../chess/square';
import { lineName, type PieceWords, pieceWords } from '../naming';
import type { Scene } from './scene';
import type { Values } from './voice';

type Of<Kind extends Change['kind']> = Aim & Change & { readonly kind: Kind };

function guardLost(
  { voice, ply, say }: Scene,
  idea: Of<'deflection' | 'capturingDefender' | 'interference'>,
): string[] {
  const guard = voice.piece(ply.before, idea.guard.piece.square);
  // Some guards come into play only once other pieces have moved.
  const isOnDuty = ply.before.isClear(idea.guard.piece.square, idea.guard.target);
  const present = { guard, duty: voice.duty(isOnDuty ? 'guards' : 'wouldGuard', idea.guard, guard) };
  const past = { guard, duty: voice.duty(isOnDuty ? 'guarded' : 'wouldGuard', idea.guard, guard) };
  switch (idea.kind) {
    case 'deflection': {
      const invited = say('deflection.invited', present);
      return legalMoves(ply.after).length === 1 ? [say('deflection.forced', present), invited] : [invited];
    }
    case 'capturingDefender':
      return [say(idea.wouldMate ? 'capturingDefender.alone' : 'capturingDefender.plain', past)];
    case 'interference':
      return [idea.by === 'move' ? say('interference.byMove', past) : say('interference.byReply', present)];
  }
}

function pinMade({ voice, reply, say }: Scene, { pin, goal, by }: Of<'pinMade'>): string[] {
  const { role, square } = pin.piece;
  const hasJustCome = by === 'reply' && square === toOf(reply.move);
  return [
    say(by === 'move' ? 'pinMade.byMove' : 'pinMade.byReply', {
      pinner: voice.piece(goal.after, pin.pinner.square),
      guard: hasJustCome ? voice.role(role) : voice.piece(goal.after, square),
      cannot: voice.duty('cannot', pin),
    }),
  ];
}

function clearance({ voice, ply, say }: Scene, idea: Of<'squareCleared' | 'lineCleared'>): string[] {
  const { goal } = idea;
  const path = idea.kind === 'squareCleared' ? undefined : idea.path;
  const isForAnother = path && path.user.square !== toOf(goal.move);
  const line = path && lineName(voice.t, path.user.square, path.to);
  const staysOnLine =
    idea.obstacle.role !== Role.Knight && line === lineName(voice.t, fromOf(ply.move), toOf(ply.move));
  const values = {
    mover: voice.ownRole(idea.obstacle.role),
    user: voice.piece(goal.before, isForAnother ? path.user.square : fromOf(goal.move)),
    place: staysOnLine ? say('clearance.way') : (line ?? squareName(idea.obstacle.square)),
  };
  const plain = say('clearance.plain', values);
  if (!ply.after.isCheck()) return [plain];
  return [say(idea.wouldMate ? 'clearance.aloneWithCheck' : 'clearance.withCheck', values), plain];
}

function lineOpened({ voice, ply, say }: Scene, { obstacle, path, goal }: Of<'lineOpened'>): string[] {
  const isTravel = path.user.square === fromOf(goal.move);
  const values = {
    obstacle: voice.piece(ply.after, obstacle.square),
    user: voice.piece(
      goal.before,
      path.user.square === toOf(goal.move) ? fromOf(goal.move) : path.user.square,
    ),
    place: lineName(voice.t, path.user.square, path.to),
    target: squareName(path.to),
  };
  const plain = say('lineOpened.plain', values);
  if (isTravel || path.to === goal.after.kingOf(goal.after.turn))
    return [say('lineOpened.forGoal', values), plain];
  if (path.user.square === toOf(goal.move)) return [plain];
  const ward = voice.landed(goal);
  return [
    say(path.to === toOf(goal.move) ? 'lineOpened.forSupport' : 'lineOpened.forHold', { ...values, ward }),
    plain,
  ];
}

/** The piece that has just moved goes by its role, unless the note speaks of another like it. */
function holderOf({ voice, ply }: Scene, { kind, piece, goal }: Of<'cover' | 'support'>): PieceWords {
  const backsItsLike = kind === 'support' && piece.role === roleLanded(goal);
  if (piece.square !== toOf(ply.move) || backsItsLike) return voice.piece(ply.after, piece.square);
  return voice.ownRole(piece.role);
}

function hold(scene: Scene, idea: Of<'cover' | 'support'>): string[] {
  const { voice, ply, reply, say } = scene;
  const hasArrived = idea.piece.square === toOf(ply.move);
  const squares = idea.kind === 'cover' ? voice.squares(idea.squares) : '';
  const valuesWith = (piece: PieceWords): Values => ({
    piece,
    squares,
    ward: voice.landed(idea.goal),
    holds: say(hasArrived ? 'holds.arrived' : 'holds.uncovered', { piece, squares }),
  });
  const values = valuesWith(holderOf(scene, idea));
  const plain = say(`${idea.kind}.plain`, values);
  if (idea.wouldMate) return [say(`${idea.kind}.alone`, values), plain];
  if (!ply.after.isCheck() || !isKingMove(reply)) return [plain];
  const barsReturn = hasArrived && squares === squareName(fromOf(reply.move));
  const losesTwin = hasArrived && roleOf(capturedBy(reply.before, reply.move)) === idea.piece.role;
  const driving = losesTwin ? valuesWith(pieceWords(voice.t, idea.piece.role, 'other')) : values;
  return [say(barsReturn ? 'cover.wayBack' : `${idea.kind}.driving`, driving), plain];
}

/** Ways to say what a move changes, fullest first. */
export function changeWordings(scene: Scene, idea: Aim & Change): string[] {
  switch (idea.kind) {
    case 'deflection':
    case 'capturingDefender':
    case 'interference':
      return guardLost(scene, idea);
    case 'pinMade':
      return pinMade(scene, idea);
    case 'selfBlock':
      return [scene.say(idea.wouldMate ? 'selfBlock.alone' : 'selfBlock.plain')];
    case 'squareCleared':
    case 'lineCleared':
      return clearance(scene, idea);
    case 'lineOpened':
      return lineOpened(scene, idea);
    case 'cover':
    case 'support':
      return hold(scene, idea);
  }
}
