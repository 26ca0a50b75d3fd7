import { makePly, movesIn, type Ply } from '../line';
import { toOf } from '../move';
import { hasMove } from '../moveGeneration';
import { isCheckmate, materialLead } from '../rules';
import type { Square } from '../square';
import type { Answer, Verdict } from './answer';
import { type Oversight, oversightOf } from './oversight';
import { findReply } from './reply';
import type { Sliced } from './slices';
import { matesThreatened, type Parry, parryOf } from './threat';
import { afterBestExchange, afterRecaptures, type Trade, tradeBetween } from './trade';

/** With less of a lead than this, the verdict rests on something that counting pieces does not show. */
const LEAD_BEHIND: Record<Verdict, number> = {
  mates: Infinity,
  wins: 1,
  level: -2,
  loses: -Infinity,
  mated: -Infinity,
};

/** Why a move is not the solution. Nothing in it shows a move of the solution that is still to come. */
export interface Refutation {
  readonly played: Ply;
  /** Proved to stop mate in the moves left. Only stalemate has none. */
  readonly defence?: Ply;
  readonly oversight: Oversight;
  readonly verdict?: Verdict;
  /** The length of the mate that was there. */
  readonly missedMate: number;
  /** After a capture: what the solver is left with once the taking is over. */
  readonly trade?: Trade;
  /** The mate in one that the move threatened, unless naming it would give the solution away. */
  readonly threat?: Ply;
  /** What the defence does about a threat of mate in one. */
  readonly parry?: Parry;
}

/** Where the solver's moves land, in a line that starts with one of them. */
export function solutionSquares(solution: readonly Ply[]): Square[] {
  return solution.filter((_, index) => index % 2 === 0).map(({ move }) => toOf(move));
}

/** Undefined where a count of the pieces would mislead: the real story is then deeper than an exchange. */
function tradeAfter({ before }: Ply, defence: Ply, verdict: Verdict | undefined): Trade | undefined {
  const solver = before.turn;
  const plainEnd = afterRecaptures(defence.after, toOf(defence.move));
  const bestEnd = afterBestExchange(defence.after) ?? plainEnd;
  const plain = tradeBetween(before, plainEnd, solver);
  const best = tradeBetween(before, bestEnd, solver);
  const isRepaidElsewhere = best.points > plain.points && best.points >= -1;
  if (isRepaidElsewhere && best.lost.length > 0) return undefined;
  const trade = isRepaidElsewhere ? best : plain;
  if (trade.points > 0) return verdict === 'wins' || verdict === 'mates' ? trade : undefined;
  const isExplained = !verdict || materialLead(bestEnd, solver) >= LEAD_BEHIND[verdict];
  return isExplained || trade.points >= -1 ? trade : undefined;
}

function threatMet(
  played: Ply,
  defence: Ply,
  solution: readonly Ply[],
): Pick<Refutation, 'threat' | 'parry'> {
  const threats = matesThreatened(played);
  if (threats.length === 0) return {};
  const secrets = solutionSquares(solution);
  const threat = threats.find(({ move }) => !secrets.includes(toOf(move)));
  const parry = parryOf(threat ?? threats[0], defence);
  return { threat, parry: 'square' in parry && secrets.includes(parry.square) ? { how: 'other' } : parry };
}

/** `solution` runs from the move that should have been played to the mate. Stalemate has no `answer`. */
export function explainWrongMove(played: Ply, solution: readonly Ply[], answer?: Answer): Refutation {
  const missedMate = movesIn(solution);
  const defence = answer && makePly(played.after, answer.reply);
  const oversight = oversightOf(played, defence, missedMate - 1);
  const facts = {
    played,
    defence,
    oversight,
    missedMate,
    verdict: answer ? answer.verdict : 'level',
  } as const;
  if (!defence || isCheckmate(defence.after)) return facts;
  if (oversight === 'capture') return { ...facts, trade: tradeAfter(played, defence, facts.verdict) };
  if (missedMate === 1 || played.after.isCheck()) return facts;
  return { ...facts, ...threatMet(played, defence, solution) };
}

/** For a position with no stored answer. Its only verdicts are mates, which it has proved. */
export function* searchWrongMove(played: Ply, solution: readonly Ply[]): Sliced<Refutation> {
  if (!hasMove(played.after)) return explainWrongMove(played, solution);
  const { ply, matesIn, matedIn } = yield* findReply(played.after, movesIn(solution) - 1);
  const verdict = (matesIn > 0 && 'mated') || (matedIn > 0 && 'mates') || undefined;
  return explainWrongMove(played, solution, { reply: ply.move, verdict });
}
