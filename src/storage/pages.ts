import { pageNumbers, profileKey } from './keys';
import { type Contents, type KeyValueStorage, type Write, writeInOrder } from './keyValueStorage';
import type { Log } from './logs';
import { pageCountWrite } from './records';
import { PageCount, parseStored } from './schemas';

/** A page is closed at this many characters: about 160 attempts. */
const PAGE_LENGTH = 12_000;
const PAGE_END = '\n]';
/** Left by Repair in place of a page of which nothing was readable, so that the numbers keep no gap. */
const LOST_PAGE = '{"lost":true}';

const lineOf = <Entry>(log: Log<Entry>, entry: Entry): string => JSON.stringify(log.toRow(entry));
/** A JSON array with one row a line, so that the rows of a page that was cut short can still be told apart. */
const pageOf = (lines: readonly string[]): string => `[\n${lines.join(',\n')}${PAGE_END}`;
const hasRoom = (page: string): boolean => page.length < PAGE_LENGTH && page.endsWith(PAGE_END);
const extend = (page: string, line: string): string =>
  `${page.slice(0, -PAGE_END.length)},\n${line}${PAGE_END}`;

export function wholeLogWrites<Entry>(
  profileId: string,
  log: Log<Entry>,
  entries: readonly Entry[],
): Write[] {
  const pages: string[] = [];
  for (const entry of entries) {
    const last = pages.length - 1;
    if (last >= 0 && hasRoom(pages[last])) pages[last] = extend(pages[last], lineOf(log, entry));
    else pages.push(pageOf([lineOf(log, entry)]));
  }
  return [
    ...pages.map((page, number): Write => [profileKey(profileId, `${log.name}:${number}`), page]),
    pageCountWrite(profileId, log.name, pages.length),
  ];
}

/**
 * Extends the page as it is stored now, so that rows from another browser tab survive, and can be run again
 * after a failure without storing the entry twice. Writing the page commits the entry: the count that follows
 * a new page only serves to notice a last page that has gone missing.
 */
export async function appendToLog<Entry>(
  storage: KeyValueStorage,
  profileId: string,
  log: Log<Entry>,
  entry: Entry,
): Promise<void> {
  const line = lineOf(log, entry);
  const counted = parseStored(PageCount, await storage.getItem(profileKey(profileId, log.name)))?.pages ?? 0;
  for (let number = Math.max(0, counted - 1); ; number++) {
    const key = profileKey(profileId, `${log.name}:${number}`);
    const page = await storage.getItem(key);
    const isNew = number >= counted;
    const recount = isNew ? [pageCountWrite(profileId, log.name, number + 1)] : [];
    if (page?.includes(line)) return writeInOrder(storage, recount);
    if (page && hasRoom(page)) return writeInOrder(storage, [[key, extend(page, line)], ...recount]);
    if (page === null && isNew) return writeInOrder(storage, [[key, pageOf([line])], ...recount]);
  }
}

interface LogReading<Entry> {
  readonly entries: readonly Entry[];
  /** Some page was damaged or missing. */
  readonly lost: boolean;
  /** What would make the log sound again; empty when it is. */
  readonly mends: readonly Write[];
}

function salvage<Entry>(log: Log<Entry>, page: string): Entry[] {
  return page.split('\n').flatMap((line) => parseStored(log.rows, `[${line.replace(/,$/, '')}]`) ?? []);
}

export function readLog<Entry>(contents: Contents, profileId: string, log: Log<Entry>): LogReading<Entry> {
  const counted = parseStored(PageCount, contents.get(profileKey(profileId, log.name)))?.pages;
  const present = pageNumbers(Array.from(contents.keys()), profileId, log.name);
  const pages = Math.max(counted ?? 0, ...present.map((number) => number + 1));
  const entries: Entry[] = [];
  const mends: Write[] = [];
  for (let number = 0; number < pages; number++) {
    const key = profileKey(profileId, `${log.name}:${number}`);
    const page = contents.get(key) ?? '';
    if (page === LOST_PAGE) continue;
    const sound = parseStored(log.rows, page);
    const kept = sound ?? salvage(log, page);
    entries.push(...kept);
    if (!sound)
      mends.push([key, kept.length > 0 ? pageOf(kept.map((entry) => lineOf(log, entry))) : LOST_PAGE]);
  }
  const recount = counted === undefined ? [pageCountWrite(profileId, log.name, pages)] : [];
  return { entries, lost: mends.length > 0, mends: [...mends, ...recount] };
}
