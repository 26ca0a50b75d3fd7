import * as v from 'valibot';

import type { LogPart } from '../training/parts';
import { pageKey, pageNumbers } from './keys';
import type { Contents, WritableStorage, Write } from './keyValueStorage';
import { countIn, enterInLedger, fetchLedgers, type KeyCount } from './ledger';
import type { Fate, PartReading } from './losses';
import { parseStored } from './parseStored';
import type { Job } from './writeQueue';

/** One profile's copy of a log. */
interface StoredLog<Entry = unknown> extends LogPart<Entry> {
  readonly profileId: string;
  readonly name: string;
}

/** A page is closed at this many characters: about 140 attempts. */
const PAGE_LENGTH = 12_000;
const PAGE_END = '\n]';
/** Stands in place of a page of which nothing could be kept, so that the numbers have no gap. */
export const LOST_PAGE = '{"lost":true}';

const lineOf = <Entry>(log: LogPart<Entry>, entry: Entry): string => JSON.stringify(log.toRow(entry));
/** A JSON array with one row a line, so that the rows of a page that was cut short can still be told apart. */
const pageOf = (lines: readonly string[]): string => `[\n${lines.join(',\n')}${PAGE_END}`;
const withoutEnd = (page: string): string => page.slice(0, -PAGE_END.length);
const extend = (page: string, line: string): string => `${withoutEnd(page)},\n${line}${PAGE_END}`;
const hasRoom = (page: string | null | undefined): boolean =>
  typeof page === 'string' && page.length < PAGE_LENGTH && page.endsWith(PAGE_END);

export function wholeLogWrites(log: StoredLog, entries: readonly unknown[]): Write[] {
  const pages: string[] = [];
  for (const entry of entries) {
    const last = pages.length - 1;
    if (hasRoom(pages[last])) pages[last] = extend(pages[last], lineOf(log, entry));
    else pages.push(pageOf([lineOf(log, entry)]));
  }
  return pages.map((page, number) => [pageKey(log.profileId, log.name, number), page]);
}

/**
 * Extends the last page as it is stored at the time, so that rows from another browser tab survive. Writing the
 * page commits the entry, and a write that landed but reported an error is not made twice.
 */
export function appendingJob(storage: WritableStorage, log: StoredLog, entry: unknown): Job {
  const { profileId, name } = log;
  const line = lineOf(log, entry);
  let tried: string | undefined;

  async function appendTo(key: string, mayBegin: boolean): Promise<boolean> {
    const page = await storage.getItem(key);
    if (tried && page?.includes(withoutEnd(tried))) return true;
    if (page === null ? !mayBegin : !hasRoom(page)) return false;
    tried = page === null ? pageOf([line]) : extend(page, line);
    await storage.setItem(key, tried);
    return true;
  }

  return async () => {
    const counted = countIn(await fetchLedgers(storage, profileId), name).least;
    let number = Math.max(0, counted - 1);
    while (!(await appendTo(pageKey(profileId, name, number), number >= counted))) number++;
    if (number >= counted) await enterInLedger(storage, profileId, name, number + 1);
  };
}

function pagesExpected(contents: Contents, { profileId, name }: StoredLog, counted: KeyCount): number {
  const present = pageNumbers(contents, profileId, name).filter((number) => number < counted.most);
  let pages = Math.max(counted.least, ...present.map((number) => number + 1));
  while (contents.has(pageKey(profileId, name, pages))) pages++;
  return pages;
}

function salvage<Entry>(log: LogPart<Entry>, page: string): Entry[] {
  return page.split('\n').flatMap((line) => parseStored(log.schema, `[${line.replace(/,$/, '')}]`) ?? []);
}

export function readLog<Entry>(
  contents: Contents,
  log: StoredLog<Entry>,
  counted: KeyCount,
): PartReading & { readonly value: readonly Entry[] } {
  const Page = v.pipe(log.schema, v.nonEmpty());
  const pages = Array.from({ length: pagesExpected(contents, log, counted) }, (_, number) => {
    const key = pageKey(log.profileId, log.name, number);
    const text = contents.get(key);
    const sound = text === null || text?.trim() === LOST_PAGE ? [] : parseStored(Page, text);
    return { key, text, isDamaged: !sound, entries: sound ?? salvage(log, text ?? '') };
  });
  // Missing pages at the end are only taken off the count.
  const keys = pages.map(({ text }) => text !== undefined).lastIndexOf(true) + 1;
  const mends = pages
    .slice(0, keys)
    .filter(({ isDamaged }) => isDamaged)
    .map(({ key, entries }): Write => [
      key,
      entries.length > 0 ? pageOf(entries.map((entry) => lineOf(log, entry))) : LOST_PAGE,
    ]);

  let fate: Fate | undefined;
  if (pages.some(({ isDamaged }) => isDamaged)) fate = 'lost';
  // No page is begun while the one before has room.
  else if (counted.most > pages.length && !hasRoom(pages.at(-1)?.text)) fate = 'maybeLost';
  return { value: log.initial.concat(...pages.map(({ entries }) => entries)), fate, mends, keys };
}
