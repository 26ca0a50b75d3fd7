import { type Level, levelFor } from '../catalogue/puzzle';
import { type Tenths, toTenths } from './rating';

export const MAX_PROFILES = 5;
export const MAX_NAME_LENGTH = 20;
export const ELO_RANGE = { min: 400, max: 2800 } as const;
export const DEFAULT_ELO = 1200;
export const ELO_PRESETS = { beginner: 800, casual: 1200, club: 1600, strong: 2000 } as const;

export interface Profile {
  readonly id: string;
  readonly name: string;
  readonly referenceElo: number;
  /** Fixed at creation, so that editing the reference Elo never moves the training rating. */
  readonly startRating: Tenths;
  readonly level: Level;
  /** Which piece and colour stand for the profile, from 0 to `MAX_PROFILES - 1`. */
  readonly avatar: number;
  readonly createdAt: number;
}

export type ProfileDetails = Pick<Profile, 'id' | 'name' | 'referenceElo'>;

/** The editor's fields, as typed. */
export interface ProfileForm {
  readonly id: string;
  readonly name: string;
  readonly elo: string;
}

export interface ProfileErrors {
  readonly name?: 'nameEmpty' | 'nameTooLong' | 'nameTaken';
  readonly elo?: 'eloOutOfRange';
  readonly limit?: 'tooManyProfiles';
}

export type ProfileCheck =
  | { readonly ok: true; readonly details: ProfileDetails }
  | { readonly ok: false; readonly errors: ProfileErrors };

const VISIBLE_CHARACTER = /[^\s\0-\x1f\u00ad\u200b-\u200f\u2060]/;
const WHOLE_NUMBER = /^(\d+|\d[.,]\d{3})$/;

const cleanName = (typed: string): string => typed.trim().normalize('NFC');
// Upper case first, so that ß meets SS and ς meets σ.
const withoutCase = (name: string): string => name.toUpperCase().toLowerCase();

/** Counts characters, not UTF-16 units. */
function nameLength(typed: string): number {
  return Array.from(cleanName(typed)).length;
}

function nameError(name: string, others: readonly Profile[]): ProfileErrors['name'] {
  if (!VISIBLE_CHARACTER.test(name)) return 'nameEmpty';
  if (nameLength(name) > MAX_NAME_LENGTH) return 'nameTooLong';
  return others.some((other) => withoutCase(other.name) === withoutCase(name)) ? 'nameTaken' : undefined;
}

export function parseElo(typed: string): number | undefined {
  if (!WHOLE_NUMBER.test(typed.trim())) return undefined;
  const elo = Number(typed.replace(/[.,]/, ''));
  return elo >= ELO_RANGE.min && elo <= ELO_RANGE.max ? elo : undefined;
}

export function checkProfileForm(form: ProfileForm, profiles: readonly Profile[]): ProfileCheck {
  const others = profiles.filter((profile) => profile.id !== form.id);
  if (others.length >= MAX_PROFILES) return { ok: false, errors: { limit: 'tooManyProfiles' } };
  const name = cleanName(form.name);
  const referenceElo = parseElo(form.elo);
  const errors = { name: nameError(name, others) };
  if (referenceElo === undefined) return { ok: false, errors: { ...errors, elo: 'eloOutOfRange' } };
  return errors.name ? { ok: false, errors } : { ok: true, details: { id: form.id, name, referenceElo } };
}

export function newProfile(details: ProfileDetails, others: readonly Profile[], now: number): Profile {
  let avatar = 0;
  while (avatar < MAX_PROFILES - 1 && others.some((other) => other.avatar === avatar)) avatar++;
  return {
    ...details,
    startRating: toTenths(details.referenceElo),
    level: levelFor(details.referenceElo),
    avatar,
    createdAt: now,
  };
}

/** The picker's order: oldest first, and the same at every launch. */
export function compareProfiles(first: Profile, second: Profile): number {
  return first.createdAt - second.createdAt || first.avatar - second.avatar;
}
