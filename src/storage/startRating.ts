import type { Catalogue } from '../catalogue/catalogue';
import type { Attempt } from '../training/attempt';
import { DEFAULT_ELO, ELO_RANGE } from '../training/profile';
import { stakeFor, type Tenths, toPoints, toTenths } from '../training/rating';

/** Enough stakes to tell ratings a point apart. */
const STAKES_COMPARED = 60;

/** A stake follows from the rating, so the first ones show where it began. Gives the candidates that fit best. */
export function likeliestStarts(
  candidates: readonly Tenths[],
  attempts: readonly Attempt[],
  catalogue: Catalogue,
): readonly Tenths[] {
  let likeliest = candidates;
  let gained = 0;
  for (const { puzzleId, result, ratingDelta } of attempts
    .filter(({ rated }) => rated)
    .slice(0, STAKES_COMPARED)) {
    const puzzle = catalogue.find(puzzleId);
    const side = result === 'solved' ? 'gain' : 'loss';
    const fitting = likeliest.filter(
      (start) => puzzle && stakeFor(start + gained, puzzle.difficulty)[side] === Math.abs(ratingDelta),
    );
    if (fitting.length > 0) likeliest = fitting;
    gained += ratingDelta;
  }
  return likeliest;
}

/** Of several that fit, the roundest is the one that a player would have typed. */
export function likeliestStartElo(attempts: readonly Attempt[], catalogue: Catalogue): number {
  const { min, max } = ELO_RANGE;
  const candidates = Array.from({ length: max - min + 1 }, (_, index) => toTenths(min + index));
  const elos = likeliestStarts(candidates, attempts, catalogue).map(toPoints);
  if (elos.includes(DEFAULT_ELO)) return DEFAULT_ELO;
  return [100, 50, 10, 1].flatMap((step) => elos.filter((elo) => elo % step === 0))[0];
}
