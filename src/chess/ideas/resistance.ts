import { makePly, movesIn, type Ply } from '../line';
import { checkMates } from '../mateInOne';
import { fromOf, type Move, promotionOf, toOf } from '../move';
import { Role } from '../piece';
import { capturedBy, checkingMoves, legalMoves } from '../rules';
import { cageOf, type Fence, fenceOf } from './cage';
import type { Idea, Variation } from './idea';
import { bestIdea, CONCESSIONS } from './ideaOf';
import { Lookahead } from './lookahead';
import { plansOf } from './plan';
import { threatOf } from './threat';

/** More would not fit a note. */
const MOST_VARIATIONS = 2;
const MOST_TRIES = 4;

/** What a defence in a solution does, and what else there was. */
export type Resistance =
  /** The only legal move. `fence` is what keeps a king in check from other squares. */
  | { readonly kind: 'forced'; readonly fence?: Fence }
  /** `others` counts the other legal moves, of which `variations` shows the most natural. */
  | { readonly kind: 'choice'; readonly others: number; readonly variations: readonly Variation[] }
  /** It stops a mate in 1, at the cost of `concession`. */
  | { readonly kind: 'parry'; readonly threat: Ply; readonly concession?: Idea }
  /** It puts off a mate in 1 by a check. */
  | { readonly kind: 'spiteCheck'; readonly threat: Ply }
  /** The threatened mate in 1 follows every legal move. */
  | { readonly kind: 'helpless'; readonly threat: Ply }
  /** It allows the threatened mate in 1. Other moves stop that one, and lose as `variation` does. */
  | { readonly kind: 'resigned'; readonly threat: Ply; readonly variation: Variation };

/** What a player tries first: taking the piece that has just moved, then other captures, then the king's moves. */
function byNaturalness({ after, move: attack }: Ply, moves: readonly Move[]): Move[] {
  const appealOf = (move: Move): number =>
    (toOf(move) === toOf(attack) ? 4 : 0) +
    (capturedBy(after, move) === 0 ? 0 : 2) +
    (fromOf(move) === after.kingOf(after.turn) ? 1 : 0) -
    ((promotionOf(move) ?? Role.Queen) === Role.Queen ? 0 : 8);
  return [...moves].sort((first, second) => appealOf(second) - appealOf(first) || first - second);
}

function variationsOf(
  ply: Ply,
  moves: readonly Move[],
  movesLeft: number,
  lookahead: Lookahead,
): Variation[] {
  const variations: Variation[] = [];
  for (const move of byNaturalness(ply, moves).slice(0, MOST_TRIES)) {
    const variation = lookahead.variation(makePly(ply.after, move), movesLeft);
    if (variation && variations.push(variation) === MOST_VARIATIONS) break;
  }
  return variations;
}

/** The legal replies after which the threatened move is no longer mate. */
function parriesOf({ after }: Ply, threat: Ply): Move[] {
  const position = after.clone();
  return legalMoves(position).filter((move) => {
    position.play(move);
    const mates = checkingMoves(position).includes(threat.move) && checkMates(position, threat.move);
    position.undo();
    return !mates;
  });
}

function againstThreat([ply, reply, ...rest]: readonly Ply[], lookahead: Lookahead): Resistance | undefined {
  const [threat] = threatOf(ply, rest.slice(-1), lookahead) ?? [];
  if (!threat) return undefined;
  const parries = parriesOf(ply, threat);
  if (parries.length === 0) return { kind: 'helpless', threat };
  if (parries.includes(reply.move)) {
    if (reply.after.isCheck()) return { kind: 'spiteCheck', threat };
    const plans = plansOf(ply, reply, rest, lookahead).filter(({ aim }) => aim.timing === 'next');
    return { kind: 'parry', threat, concession: bestIdea(plans, CONCESSIONS) };
  }
  const [variation] = variationsOf(ply, parries, movesIn(rest), lookahead);
  return variation && { kind: 'resigned', threat, variation };
}

/** Where nothing else holds the king, the checking piece does. */
function fenceInCheck({ after, move }: Ply, reply: Ply): Fence | undefined {
  const [{ piece, covers }] = cageOf(after).checkers;
  const squares = covers.filter((square) => square !== toOf(reply.move));
  return fenceOf(after, toOf(move)) ?? (squares.length > 0 ? { kind: 'covers', piece, squares } : undefined);
}

/** About the defender's move `line[index]`, in a line such as `ideaOf` takes. */
export function resistanceOf(line: readonly Ply[], index: number): Resistance {
  const [ply, reply, ...rest] = line.slice(index - 1);
  const isCheck = ply.after.isCheck();
  const others = legalMoves(ply.after).filter((move) => move !== reply.move);
  if (others.length === 0)
    return { kind: 'forced', fence: isCheck ? fenceInCheck(ply, reply) : fenceOf(ply.after) };
  const lookahead = new Lookahead();
  return (
    (isCheck ? undefined : againstThreat([ply, reply, ...rest], lookahead)) ?? {
      kind: 'choice',
      others: others.length,
      variations: variationsOf(ply, others, movesIn(rest), lookahead),
    }
  );
}
