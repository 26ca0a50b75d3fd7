import * as v from 'valibot';

/** The end of the year 9999: a clock can be set wrong, but not beyond this. */
export const LAST_MOMENT = 253_402_300_799_999;

/** Milliseconds since 1970. */
export const Moment = v.pipe(v.number(), v.minValue(0), v.maxValue(LAST_MOMENT));
