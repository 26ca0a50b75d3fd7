import type { CandidatePuzzle } from '../candidate';
import { appealOf, type Census, countOf, enrol, rarityOf, type Standing, standingOf } from '../census';
import { GROUPS, LARGEST_GROUP } from '../groups';
import { EVEN_DIFFICULTY } from './shape';

const RARITY_MERIT = 3;
/** A rating from people outweighs everything else that speaks for a puzzle. */
const HUMAN_RATING_MERIT = 10;

interface Entrant extends Standing {
  readonly candidate: CandidatePuzzle;
}

function takeBest(entrants: Entrant[], meritOf: (entrant: Entrant) => number): Entrant {
  const merits = entrants.map(meritOf);
  const best = merits.reduce((highest, merit) => Math.max(highest, merit));
  return entrants.splice(merits.indexOf(best), 1)[0];
}

/**
 * The groups take turns to pick what they lack most, so they end as even as the candidates allow. Those that
 * `goesFirst` names are used up before any other is taken.
 */
export function select(
  candidates: readonly CandidatePuzzle[],
  size: number,
  goesFirst: (candidate: CandidatePuzzle) => boolean = () => false,
): CandidatePuzzle[] {
  const entrants = candidates.flatMap((candidate) => {
    const standing = standingOf(candidate);
    return standing ? [{ ...standing, candidate }] : [];
  });
  const even = entrants.find(({ candidate }) => candidate.difficulty === EVEN_DIFFICULTY);
  const census: Census = {};
  const meritOf = (entrant: Entrant): number =>
    entrant === even
      ? Infinity
      : appealOf(census, entrant) +
        RARITY_MERIT * rarityOf(census, entrant.traits) +
        (entrant.candidate.lichess ? HUMAN_RATING_MERIT : 0);

  const chosen: CandidatePuzzle[] = [];
  for (const isFirstPass of [true, false]) {
    const queues = GROUPS.map((group) =>
      entrants.filter((entrant) => entrant.group === group && goesFirst(entrant.candidate) === isFirstPass),
    );
    for (let round = 0; round < LARGEST_GROUP; round++) {
      for (const queue of queues) {
        if (queue.length === 0 || chosen.length === size || countOf(census, queue[0].group.name) > round)
          continue;
        const best = takeBest(queue, meritOf);
        enrol(census, best);
        chosen.push(best.candidate);
      }
    }
  }
  return chosen;
}
