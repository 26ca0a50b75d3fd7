import TinyQueue from 'tinyqueue';
import { formatFen } from '../../../src/chess/fen';
import type { Ply } from '../../../src/chess/line';
import type { Move } from '../../../src/chess/move';
import type { Position } from '../../../src/chess/position';
import { materialLead } from '../../../src/chess/rules';
import { formatUci } from '../../../src/chess/uci';
import { appraise, type CandidatePuzzle, type Rate } from '../candidate';
import { LARGEST_LEAD } from '../proof/fairness';
import type { Demand } from './demand';
import type { Random } from './random';
import { probe, solutionOf } from './solution';
import { atEndOf, varied, type Walk, walksOf } from './walk';

/** In walks. The worth that ends the search falls from `AMBITION` to nothing as they are used up. */
const EFFORT = 3000;
const RATING_EFFORT = 10;
const AMBITION = 2.6;
const LEAST_WORTH = 0.3;

/** How promising a walk is, by what lies at its end. A new puzzle adds what `Demand` sees in it. */
const PROMISE = { perSharpness: 0.08, mate: 0.9, newPuzzle: 1 };
/** What a walk's promise loses each time it is varied. */
const FATIGUE = 0.03;
/** Quiet moves are dear to search, so they are tried only beside a walk that is at least this promising. */
const QUIET_PROMISE = 0.6;

interface Lead {
  readonly walk: Walk;
  readonly promise: number;
}

/** A best-first search that varies the sharpest moments of a game, then the mates that it finds there. */
class Exploration {
  readonly finds: { readonly candidate: CandidatePuzzle; readonly worth: number }[] = [];
  private readonly leads = new TinyQueue<Lead>([], (first, second) => second.promise - first.promise);
  private readonly positions = new Set<number>();
  private readonly solutions = new Set<string>();
  private effort = 0;
  private bestWorth = 0;

  constructor(
    private readonly demand: Demand,
    private readonly rate: Rate,
    private readonly random: Random,
  ) {}

  run(game: readonly Ply[]): void {
    for (const walk of walksOf(game)) this.follow(walk, 0);
    while (this.bestWorth < AMBITION * (1 - this.effort++ / EFFORT)) {
      const lead = this.leads.pop();
      if (!lead) return;
      const promise = lead.promise - FATIGUE;
      this.leads.push({ walk: lead.walk, promise });
      const walk = varied(lead.walk, this.random);
      if (walk) this.follow(walk, promise);
    }
  }

  private follow(walk: Walk, inherited: number): void {
    const promise = atEndOf(walk, (position) => this.examine(walk, position, inherited));
    if (promise > 0) this.leads.push({ walk, promise });
  }

  private examine(walk: Walk, position: Position, inherited: number): number {
    if (this.positions.has(position.hashLow) || materialLead(position, position.turn) > LARGEST_LEAD)
      return 0;
    this.positions.add(position.hashLow);
    const isBesideMate = inherited >= QUIET_PROMISE;
    // Mostly enough for a mate in 2, and now and then for a mate in 3 or 4.
    const found = probe(position, isBesideMate ? 100 / (0.02 + this.random()) : 0);
    if (found.length === 0) return PROMISE.perSharpness * Math.log(found.checkNodes);
    const solution = solutionOf(position, found);
    // Rating one solution in many settings and keeping the highest would only collect the model's errors.
    if (!solution || this.solutions.has(solution.join())) {
      return isBesideMate ? Math.min(PROMISE.mate, inherited) : PROMISE.mate;
    }
    this.solutions.add(solution.join());
    position.undo();
    return (
      PROMISE.newPuzzle + this.demand.promiseOf(this.note(position, [...walk.moves.slice(-1), ...solution]))
    );
  }

  private note(position: Position, moves: readonly Move[]): CandidatePuzzle {
    const candidate = appraise({ fen: formatFen(position), moves: moves.map(formatUci) }, this.rate);
    const worth = this.demand.worthOf(candidate);
    this.effort += RATING_EFFORT;
    this.bestWorth = Math.max(this.bestWorth, worth);
    if (worth >= LEAST_WORTH) this.finds.push({ candidate, worth });
    return candidate;
  }
}

/** The puzzles within a few sensible moves of a game, the worthiest first. None is proved yet. */
export function explore(game: readonly Ply[], demand: Demand, rate: Rate, random: Random): CandidatePuzzle[] {
  const exploration = new Exploration(demand, rate, random);
  exploration.run(game);
  return exploration.finds
    .sort((first, second) => second.worth - first.worth)
    .map(({ candidate }) => candidate);
}
