import * as v from 'valibot';

export const NOTATIONS = ['letters', 'figWhite', 'figBlack'] as const;
export const INPUT_MODES = ['drag', 'tap', 'both'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const TODAY_SIZES = [5, 10, 20] as const;
export const PACES = ['easier', 'even', 'harder'] as const;

export type Notation = (typeof NOTATIONS)[number];
/** Belongs to the device, where `Settings` belong to a profile. */
export type Appearance = (typeof APPEARANCES)[number];

export const DEFAULT_APPEARANCE: Appearance = 'system';

/** Each with its default, which a profile stored before the setting existed gets too. */
export const Settings = v.object({
  coordinates: v.optional(v.boolean(), true),
  sound: v.optional(v.boolean(), true),
  autoFlip: v.optional(v.boolean(), true),
  notation: v.optional(v.picklist(NOTATIONS), 'figWhite'),
  input: v.optional(v.picklist(INPUT_MODES), 'both'),
  /** Go on by itself after a solve. */
  autoNext: v.optional(v.boolean(), false),
  /** Hide the clock and the points while solving. */
  hideFigures: v.optional(v.boolean(), false),
  todaySize: v.optional(v.picklist(TODAY_SIZES), 10),
  /** Of At my rating. */
  pace: v.optional(v.picklist(PACES), 'even'),
});
export type Settings = Readonly<v.InferOutput<typeof Settings>>;

export const DEFAULT_SETTINGS: Settings = v.getDefaults(Settings);
