import type { Catalogue } from '../catalogue/catalogue';
import type { ProfileStore } from '../storage/profileStore';

export interface Clock {
  /** Milliseconds since 1970, for dates. */
  now(): number;
  /** Milliseconds that never jump, for the stopwatch. */
  monotonic(): number;
}

export interface StateServices {
  readonly store: ProfileStore;
  readonly clock: Clock;
  loadCatalogue(): Catalogue;
  newId(): string;
  /** From 0 up to but not including 1. */
  random(): number;
}
