import * as v from 'valibot';

import type { Catalogue } from '../../catalogue/catalogue';
import { PARTS } from '../../training/parts';
import { isAbsent, soundCopies } from '../details';
import { deviceWrite, readAppearance } from '../deviceRecord';
import { keysByOwner, MAX_PAGES, pageKey, pageNumbers, profileKey } from '../keys';
import type { Contents, Write } from '../keyValueStorage';
import { countIn, ledgerKeys, ledgerWrites } from '../ledger';
import { LOST_PAGE, readLog } from '../pages';
import { integerWithin, parseStored } from '../parseStored';
import { bookmarksFromFormat1, OldBookmark } from './bookmarksFromFormat1';

const OLD_RECORDS = ['bookmark', 'attempts', 'tests'];
const PageCount = v.object({ pages: integerWithin(0, MAX_PAGES) });

/** Works on the text, so that a damaged page stays just as damaged, for Repair to find. */
const asRunEvents = (page: string): string =>
  page.replace(/"source":/g, '"kind":"test","source":').replace(/"discarded":/g, '"closed":');

/** One page at a time, so that little room is needed. An unread page has its number kept for it. */
function testPageWrites(contents: Contents, id: string, number: number): Write[] {
  const [from, to] = [pageKey(id, 'tests', number), pageKey(id, 'runEvents', number)];
  const page = contents.get(from);
  if (typeof page !== 'string') return contents.has(to) ? [] : [[to, LOST_PAGE]];
  const isCopied = contents.has(to) && contents.get(to) !== LOST_PAGE;
  const removal: Write = [from, undefined];
  return isCopied ? [removal] : [[to, asRunEvents(page)], removal];
}

/** Null when the count is damaged, unless nothing suggests that the log ever had an entry. */
function pageCount(contents: Contents, id: string, log: string, seemsUsed: boolean): number | null {
  const counted = parseStored(PageCount, contents.get(profileKey(id, log)))?.pages;
  const present = pageNumbers(contents, id, log);
  if (counted === undefined) return seemsUsed || present.length > 0 ? null : 0;
  return Math.max(counted, ...present.map((number) => number + 1));
}

function newRecordWrites(contents: Contents, id: string, catalogue: Catalogue): Write[] {
  const bookmarksKey = profileKey(id, 'bookmarks');
  const hasLedger = ledgerKeys(id).some((key) => contents.has(key));
  if (hasLedger) return [];

  const last = parseStored(OldBookmark, contents.get(profileKey(id, 'bookmark')))?.last;
  const attemptLog = { ...PARTS.attempts, profileId: id, name: 'attempts' };
  const attempts = readLog(contents, attemptLog, countIn([], 'attempts')).value;
  const bookmarks = bookmarksFromFormat1(last, soundCopies(contents, id).at(0), attempts, catalogue);
  const runEvents = pageCount(
    contents,
    id,
    'tests',
    attempts.some(({ runId }) => runId),
  );
  return [
    [bookmarksKey, JSON.stringify(bookmarks)],
    ...ledgerWrites(id, {
      settings: 1,
      bookmarks: 1,
      attempts: pageCount(contents, id, 'attempts', last !== null || runEvents !== 0),
      runEvents,
    }),
  ];
}

/** An old key goes only after all that replaces it is written, so the old keys show what is left to do. */
function profileWrites(contents: Contents, id: string, catalogue: Catalogue): Write[] {
  const oldRecords = OLD_RECORDS.map((name) => profileKey(id, name)).filter((key) => contents.has(key));
  const testPages = pageNumbers(contents, id, 'tests');
  if (oldRecords.length === 0 && testPages.length === 0) return [];
  return [
    ...newRecordWrites(contents, id, catalogue),
    ...testPages.flatMap((number) => testPageWrites(contents, id, number)),
    ...oldRecords.filter((key) => contents.get(key) !== null).map((key): Write => [key, undefined]),
  ];
}

/**
 * Tests become runs, the one bookmark becomes one for each map, and the page counts become a ledger. Details,
 * settings and the pages of attempts are sound format 2 as they stand, so a long history is not rewritten.
 */
export function fromFormat1(contents: Contents, catalogue: Catalogue): Write[] {
  const appearance = readAppearance(contents, 1);
  return [
    // First, so that the earlier release refuses half-migrated data, which it would take for damage.
    ...(appearance ? [deviceWrite(appearance, 2)] : []),
    ...Array.from(keysByOwner(contents)).flatMap(([id, keys]) =>
      keys.length > 1 && !isAbsent(contents, id) ? profileWrites(contents, id, catalogue) : [],
    ),
  ];
}
