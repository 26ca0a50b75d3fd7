import { type Group, groupOf } from '../groups';
import { SeenPositions } from '../identity';
import type { PoolEntry } from '../pool';
import { flawsOf } from '../proof/proveAll';
import type { RatedMate } from './puzzles';

interface Admission {
  readonly admitted: PoolEntry[];
  /** `id: reason` for each mate that was examined and turned away. */
  readonly refusals: string[];
}

type Imported = Required<PoolEntry>;

function importedGroupOf({ moves, lichess }: PoolEntry): Group | undefined {
  return lichess && groupOf({ moves, difficulty: lichess.rating });
}

/** Removes from `waiting` the first entries that would fill each group, were they all sound. */
function takeBatch(waiting: Set<Imported>, kept: readonly PoolEntry[], perGroup: number): Imported[] {
  const counts = new Map<Group, number>();
  const takesPlace = (entry: PoolEntry): boolean => {
    const group = importedGroupOf(entry);
    if (!group) return false;
    const count = (counts.get(group) ?? 0) + 1;
    counts.set(group, count);
    return count <= perGroup;
  };
  kept.forEach(takesPlace);
  const batch = [...waiting].filter(takesPlace);
  for (const entry of batch) waiting.delete(entry);
  return batch;
}

/**
 * Proves mates in the file's order until each group has `perGroup` imported puzzles, the pool's included.
 * Those already imported, and those whose rating fits no group, are passed over.
 */
export async function admit(
  mates: readonly RatedMate[],
  pool: readonly PoolEntry[],
  perGroup: number,
): Promise<Admission> {
  const ids = new Set(pool.map(({ lichess }) => lichess?.id));
  const positions = new SeenPositions(pool);
  const whyRepeated = (entry: Imported): string | undefined => {
    if (ids.has(entry.lichess.id)) return 'an earlier row has this id';
    if (!positions.claim(entry)) return 'it repeats or mirrors a position of another puzzle';
    ids.add(entry.lichess.id);
    return undefined;
  };

  const fresh = mates.filter(({ id }) => !ids.has(id));
  const waiting = new Set(
    fresh.map(({ fen, moves, id, rating }) => ({ fen, moves, lichess: { id, rating } })),
  );
  const { admitted, refusals }: Admission = { admitted: [], refusals: [] };
  for (;;) {
    const batch = takeBatch(waiting, [...pool, ...admitted], perGroup);
    if (batch.length === 0) return { admitted, refusals };
    const flaws = await flawsOf(batch);
    batch.forEach((entry, index) => {
      const reason = flaws[index] ?? whyRepeated(entry);
      if (reason) refusals.push(`${entry.lichess.id}: ${reason}`);
      else admitted.push(entry);
    });
  }
}
