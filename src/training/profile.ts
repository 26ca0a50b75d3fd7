import { type Level, levelOfRating } from '../catalogue/puzzle';
import { type Tenths, toPoints, toTenths } from './rating';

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
  /** Repair had to guess the starting rating, so the player may correct it, once. */
  readonly isStartInDoubt?: true;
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
  /** Only while the starting rating is in doubt. */
  readonly start?: string;
}

export interface ProfileErrors {
  readonly name?: 'nameEmpty' | 'nameTooLong' | 'nameTaken';
  readonly elo?: 'eloOutOfRange';
  readonly start?: 'eloOutOfRange';
  readonly limit?: 'tooManyProfiles';
}

export type ProfileCheck =
  | { readonly ok: true; readonly details: ProfileDetails; readonly startRating?: Tenths }
  | { readonly ok: false; readonly errors: ProfileErrors };

// The blank braille cell and the null notehead count as symbols, and draw nothing.
const BLANKS = /[\p{White_Space}\u2800\u{1d159}]/gu;
const INVISIBLES = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\ufffc]/gu;
const WHOLE_NUMBER = /^(\d+|\d[.,]\d{3})$/;

const cleanName = (typed: string): string => typed.trim().normalize('NFC');

/** What is left of a name once all that cannot be seen, and its letter case, are set aside. */
function looksOf(name: string): string {
  const visible = cleanName(name.replace(BLANKS, ' ').replace(INVISIBLES, '').replace(/ +/g, ' '));
  // Upper case first, so that ß meets SS and ς meets σ.
  return visible.toUpperCase().toLowerCase();
}

/** Counts characters, not UTF-16 units. */
export const isNameTooLong = (name: string): boolean => Array.from(name).length > MAX_NAME_LENGTH;

function nameError(name: string, others: readonly Profile[]): ProfileErrors['name'] {
  if (looksOf(name) === '') return 'nameEmpty';
  if (isNameTooLong(name)) return 'nameTooLong';
  return others.some((other) => looksOf(other.name) === looksOf(name)) ? 'nameTaken' : undefined;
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
  const startElo = parseElo(form.start ?? '');
  const errors: ProfileErrors = {
    name: nameError(name, others),
    elo: referenceElo === undefined ? 'eloOutOfRange' : undefined,
    start: form.start !== undefined && startElo === undefined ? 'eloOutOfRange' : undefined,
  };
  if (referenceElo === undefined || errors.name || errors.start) return { ok: false, errors };
  return {
    ok: true,
    details: { id: form.id, name, referenceElo },
    startRating: startElo && toTenths(startElo),
  };
}

export function formOf({ id, name, referenceElo, startRating, isStartInDoubt }: Profile): ProfileForm {
  return { id, name, elo: String(referenceElo), start: isStartInDoubt && String(toPoints(startRating)) };
}

export function editedProfile(
  profile: Profile,
  details: ProfileDetails,
  startRating = profile.startRating,
): Profile {
  const { isStartInDoubt, ...certain } = profile;
  const isCorrected = isStartInDoubt && startRating !== profile.startRating;
  return isCorrected ? { ...certain, ...details, startRating } : { ...profile, ...details };
}

export function newProfile(details: ProfileDetails, others: readonly Profile[], now: number): Profile {
  let avatar = 0;
  while (avatar < MAX_PROFILES - 1 && others.some((other) => other.avatar === avatar)) avatar++;
  return {
    ...details,
    startRating: toTenths(details.referenceElo),
    level: levelOfRating(details.referenceElo),
    avatar,
    createdAt: now,
  };
}

/** The picker's order: oldest first, and the same at every launch. */
export function compareProfiles(first: Profile, second: Profile): number {
  return first.createdAt - second.createdAt || first.avatar - second.avatar;
}
