import * as v from 'valibot';

import { MAX_PAGES, profileKey } from './keys';
import { type Contents, type WritableStorage, type Write, writeInOrder } from './keyValueStorage';
import { integerWithin, parseStored } from './parseStored';

/** Null where it is not known. */
const Count = v.nullable(integerWithin(0, MAX_PAGES));

/**
 * How many keys each part of a profile has been written to. It tells a key that has gone missing from one that
 * never was, and is kept twice, so that the loss of a page cannot hide behind the loss of its count.
 */
const Ledger = v.objectWithRest({ attempts: Count }, Count);
export type Ledger = Readonly<Record<string, number | null>>;

/** What the copies say of one part. They differ after a kill between their writes, and after damage. */
export interface KeyCount {
  readonly least: number;
  readonly most: number;
}

export const ledgerKeys = (profileId: string): string[] => [
  profileKey(profileId, 'spareLedger'),
  profileKey(profileId, 'ledger'),
];

export function ledgerWrites(profileId: string, ledger: Ledger): Write[] {
  const parts = Object.keys(ledger).filter((part) => part in Ledger.entries || ledger[part] !== 0);
  return ledgerKeys(profileId).map((key) => [key, JSON.stringify(ledger, parts.sort())]);
}

/** The copies that are sound. */
export function readLedgers(contents: Contents, profileId: string): Ledger[] {
  return ledgerKeys(profileId).flatMap((key) => parseStored(Ledger, contents.get(key)) ?? []);
}

export async function fetchLedgers(storage: WritableStorage, profileId: string): Promise<Ledger[]> {
  const contents = new Map<string, string | null>();
  for (const key of ledgerKeys(profileId)) contents.set(key, await storage.getItem(key));
  return readLedgers(contents, profileId);
}

export function countIn(ledgers: readonly Ledger[], part: string): KeyCount {
  const counts = ledgers.flatMap((ledger) => (ledger[part] === null ? [] : (ledger[part] ?? 0)));
  return counts.length > 0
    ? { least: Math.min(...counts), most: Math.max(...counts) }
    : { least: 0, most: Infinity };
}

/** Empty when both copies hold these counts already. */
export function recountWrites(profileId: string, ledgers: readonly Ledger[], counts: Ledger): Write[] {
  const agreeing = ledgers.filter((ledger) =>
    Object.entries(counts).every(([part, count]) => (part in ledger ? ledger[part] : 0) === count),
  );
  if (agreeing.length === ledgerKeys(profileId).length) return [];
  return ledgerWrites(profileId, { ...ledgers[0], ...counts });
}

/** Follows the write of the part itself, so a ledger never counts a key that did not land. */
export async function enterInLedger(
  storage: WritableStorage,
  profileId: string,
  part: string,
  count: number,
): Promise<void> {
  const ledgers = await fetchLedgers(storage, profileId);
  // A ledger begun afresh would vouch for the other parts unseen. The next launch counts them all.
  if (ledgers.length > 0) await writeInOrder(storage, recountWrites(profileId, ledgers, { [part]: count }));
}
