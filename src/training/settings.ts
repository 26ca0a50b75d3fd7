export const NOTATIONS = ['letters', 'figWhite', 'figBlack'] as const;
export const INPUT_MODES = ['drag', 'tap', 'both'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Notation = (typeof NOTATIONS)[number];
export type InputMode = (typeof INPUT_MODES)[number];
/** Belongs to the device, where `Settings` belong to a profile. */
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  readonly coordinates: boolean;
  readonly sound: boolean;
  readonly autoFlip: boolean;
  readonly notation: Notation;
  readonly input: InputMode;
}

export const DEFAULT_APPEARANCE: Appearance = 'system';

export const DEFAULT_SETTINGS: Settings = {
  coordinates: true,
  sound: true,
  autoFlip: true,
  notation: 'figWhite',
  input: 'both',
};
