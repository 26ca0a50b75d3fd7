import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { getISODay } from 'date-fns/getISODay';
import type { Catalogue } from '../../catalogue/catalogue';
import { type Level, LEVEL_BANDS, type Puzzle, themeFor } from '../../catalogue/puzzle';
import type { Day } from '../../training/days';

const LENGTHS_FROM_MONDAY = [2, 2, 3, 3, 4, 4, 5];
/** Stands in for the width of the band that has no top. */
const OPEN_BAND_POINTS = 300;
/** A prime above any group's size: stepping by it reaches every puzzle before one comes again. */
const STRIDE = 1009;

/** The same for everyone at a level on a local date. Each day of the week has its seventh of the band. */
export function puzzleOfTheDay(catalogue: Catalogue, level: Level, day: Day): Puzzle | undefined {
  const weekday = getISODay(day) - 1;
  const { from, to } = LEVEL_BANDS[level];
  const seventh = (to === Infinity ? OPEN_BAND_POINTS : to + 1 - from) / LENGTHS_FROM_MONDAY.length;
  const fitting = catalogue
    .group(level, themeFor(LENGTHS_FROM_MONDAY[weekday]))
    .filter(({ difficulty }) => Math.floor((difficulty - from) / seventh) === weekday);
  return fitting.at((differenceInCalendarISOWeeks(day, new Date(2001, 0, 1)) * STRIDE) % fitting.length);
}
