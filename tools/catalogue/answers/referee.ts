import type { Verdict } from '../../../src/chess/coach/answer';
import { formatFen } from '../../../src/chess/fen';
import type { Move } from '../../../src/chess/move';
import type { Position } from '../../../src/chess/position';
import { formatUci } from '../../../src/chess/uci';
import type { Stockfish } from '../stockfish';
import { isMated, type Score, scoreIn } from './score';

/** From the solver's side, so the defender likes each better than the one before. */
const OUTCOMES = ['mates', 'wins', 'level', 'loses'] as const;
/** In centipawns. */
const WON_FROM = 200;
/** Two scores this close are one outcome, even with a border between them. */
const NOISE = 100;

export interface Ruling {
  isTrue(verdict: Verdict): boolean;
  changesOutcome(reply: Move): Promise<boolean>;
}

function outcomeOf(score: Score): number {
  if (isMated(score)) return 0;
  return score <= -WON_FROM ? 1 : 2 + Number(score >= WON_FROM);
}

/** What a deep search makes of a position with the defender to move. */
export async function rule(
  engine: Pick<Stockfish, 'analyse'>,
  position: Position,
  nodes: number,
): Promise<Ruling> {
  const fen = formatFen(position);
  const limit = `nodes ${nodes} depth 30`;
  const [best] = await engine.analyse(fen, limit);
  const outcome = outcomeOf(scoreIn(best));
  const known = new Map([[best.move, best]]);
  return {
    isTrue: (verdict) => OUTCOMES[outcome] === (verdict === 'mated' ? 'loses' : verdict),
    async changesOutcome(reply) {
      const uci = formatUci(reply);
      const tried = known.get(uci) ?? (await engine.analyse(fen, `${limit} searchmoves ${uci}`))[0];
      known.set(uci, tried);
      return outcomeOf(scoreIn(tried)) < outcome && scoreIn(best) - scoreIn(tried) >= NOISE;
    },
  };
}
