import * as v from 'valibot';

import type { Catalogue } from '../catalogue/catalogue';
import { LEVELS } from '../catalogue/puzzle';
import type { Attempt } from '../training/attempt';
import { Moment } from '../training/moment';
import { ELO_RANGE, isNameTooLong, MAX_PROFILES, newProfile, type Profile } from '../training/profile';
import { toTenths } from '../training/rating';
import { profileKey } from './keys';
import type { Contents, Write } from './keyValueStorage';
import type { Loss } from './losses';
import { integerWithin, parseStored } from './parseStored';
import { likeliestStartElo, likeliestStarts } from './startRating';

/** Stands in for a profile's record while its other keys are being created or removed. */
export const ABSENT = '{"absent":true}';

const Details = v.object({
  name: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((name) => !isNameTooLong(name)),
  ),
  referenceElo: integerWithin(ELO_RANGE.min, ELO_RANGE.max),
  startRating: integerWithin(toTenths(ELO_RANGE.min), toTenths(ELO_RANGE.max)),
  isStartInDoubt: v.optional(v.literal(true)),
  level: v.picklist(LEVELS),
  avatar: integerWithin(0, MAX_PROFILES - 1),
  createdAt: Moment,
});

export const recordKey = (profileId: string): string => profileKey(profileId, 'record');
export const spareKey = (profileId: string): string => profileKey(profileId, 'spare');

/** The spare copy lets Repair bring back the name and the starting rating. The record's write commits. */
export function detailsWrites({ id, ...details }: Profile): Write[] {
  return [spareKey(id), recordKey(id)].map((key) => [
    key,
    JSON.stringify(details, Object.keys(Details.entries)),
  ]);
}

/** Its creation or deletion was cut short. */
export const isAbsent = (contents: Contents, profileId: string): boolean =>
  contents.get(recordKey(profileId))?.trim() === ABSENT;

/** The record first, then the spare. */
export function soundCopies(contents: Contents, id: string): Profile[] {
  return [recordKey(id), spareKey(id)].flatMap((key) => {
    const details = parseStored(Details, contents.get(key));
    return details ? { id, ...details } : [];
  });
}

interface Evidence {
  readonly attempts: readonly Attempt[];
  readonly catalogue: Catalogue;
  readonly others: readonly Profile[];
}

interface DetailsReading {
  readonly profile: Profile;
  readonly losses: readonly Loss[];
  readonly mends: readonly Write[];
}

/** Carries the progress of a profile whose record and spare are both gone. Its name suits any language. */
function standIn(id: string, { attempts, catalogue, others }: Evidence): Profile {
  let number = 1;
  while (others.some((other) => other.name === `#${number}`)) number++;
  const details = { id, name: `#${number}`, referenceElo: likeliestStartElo(attempts, catalogue) };
  const createdAt = Math.max(0, ...others.map((other) => other.createdAt));
  return { ...newProfile(details, others, createdAt), isStartInDoubt: true };
}

/** Undefined when neither the stakes nor the reference Elo tell which copy is the damaged one. */
function trueStart(record: Profile, spare: Profile, { attempts, catalogue }: Evidence): number | undefined {
  const starts = likeliestStarts([record.startRating, spare.startRating], attempts, catalogue);
  return starts.find((start) => starts.length === 1 || start === toTenths(record.referenceElo));
}

export function readDetails(contents: Contents, profileId: string, evidence: Evidence): DetailsReading {
  const mended = (profile: Profile, ...losses: Loss[]): DetailsReading => ({
    profile,
    losses,
    mends: detailsWrites(profile),
  });
  const [record, spare]: (Profile | undefined)[] = soundCopies(contents, profileId);
  if (!record) {
    const isUnread = [recordKey(profileId), spareKey(profileId)].some((key) => contents.get(key) === null);
    return mended(standIn(profileId, evidence), {
      profileId,
      what: 'details',
      fate: isUnread ? 'unread' : 'lost',
    });
  }
  if (!spare) return mended(record);
  if (record.startRating === spare.startRating) return { profile: record, losses: [], mends: [] };
  // The player's own correction was cut short between the two writes.
  if (record.isStartInDoubt) return mended(record);
  const startRating = trueStart(record, spare, evidence);
  return startRating === undefined
    ? mended({ ...record, isStartInDoubt: true }, { profileId, what: 'startRating', fate: 'maybeLost' })
    : mended({ ...record, startRating });
}
