import { quantile } from 'simple-statistics';
import { LEVEL_BANDS, mateLength, themeFor } from '../../../src/catalogue/puzzle';
import { type CandidatePuzzle, isStriking, traitsOf } from '../candidate';
import { appealOf, type Census, countOf, rarityOf, standingOf } from '../census';
import { type Group, GROUPS } from '../groups';

const GREATEST_NEED = 2.5;
const RARITY_WORTH = 3;
const STRIKING_PROMISE = 0.5;
/** Being this many points short of a band makes a near miss e times less promising. */
const NEAR_MISS_POINTS = 400;
/** The aim is the inside of a band, so that groups do not crowd at their edges. */
const BAND_MARGIN = 100;

/** What the pool lacks. */
export class Demand {
  private readonly target: number;
  private readonly usualLack: number;

  constructor(
    private readonly census: Census,
    goal: number,
  ) {
    // A target just ahead of the average keeps the search on the scarce groups; the rest fill in passing.
    this.target = Math.min(goal, (1.2 * countOf(census, 'all')) / GROUPS.length + 100);
    this.usualLack = Math.max(
      1,
      quantile(
        GROUPS.map((group) => this.lackOf(group)),
        0.75,
      ),
    );
  }

  /** As a puzzle to keep: about 1 for an ordinary one of a group that lags a little. */
  worthOf(candidate: CandidatePuzzle): number {
    const { census } = this;
    const standing = standingOf(candidate);
    if (!standing) return 0;
    return (
      this.needOf(standing.group) * appealOf(census, standing) +
      RARITY_WORTH * rarityOf(census, standing.traits)
    );
  }

  /** As a place to search from, where coming close to a thin group counts too. */
  promiseOf(candidate: CandidatePuzzle): number {
    const { difficulty, tags } = candidate;
    const nearness = GROUPS.filter(({ theme }) => theme === themeFor(mateLength(candidate))).map((group) => {
      const { from, to } = LEVEL_BANDS[group.level];
      const gap = Math.max(0, from + BAND_MARGIN - difficulty, difficulty - (to - BAND_MARGIN));
      return this.needOf(group) * Math.exp(-gap / NEAR_MISS_POINTS);
    });
    const beauty = isStriking(tags) ? STRIKING_PROMISE : 0;
    return Math.max(...nearness) + beauty + rarityOf(this.census, traitsOf(candidate));
  }

  private lackOf(group: Group): number {
    return Math.max(0, this.target - countOf(this.census, group.name));
  }

  /** 1 for a group that lags a little, falling steeply to 0 for one that has reached the target. */
  private needOf(group: Group): number {
    return Math.min(GREATEST_NEED, (this.lackOf(group) / this.usualLack) ** 3);
  }
}
