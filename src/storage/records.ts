import * as v from 'valibot';

import type { RecordPart } from '../training/parts';
import { profileKey } from './keys';
import type { Contents, Write } from './keyValueStorage';
import type { KeyCount } from './ledger';
import type { PartReading } from './losses';
import { AnyFields, AnyList, parseStored } from './parseStored';

/** One profile's copy of a record. */
interface StoredRecord extends RecordPart {
  readonly profileId: string;
  readonly name: string;
}

export function recordWrite({ profileId, name }: StoredRecord, value: unknown): Write {
  return [profileKey(profileId, name), JSON.stringify(value)];
}

/** Keeps each item of a list, or field of an object, that is sound by itself. */
function salvage({ schema, initial }: RecordPart, text: string | undefined): unknown {
  const withFields = (fields: [string, unknown][]): unknown =>
    Object.assign({}, initial, Object.fromEntries(fields));
  const items = parseStored(AnyList, text)?.filter((item) => v.is(schema, [item]));
  const fields = Object.entries(parseStored(AnyFields, text) ?? {});
  const kept = v.safeParse(
    schema,
    items ?? withFields(fields.filter((field) => v.is(schema, withFields([field])))),
  );
  return kept.success ? kept.output : initial;
}

export function readRecord(contents: Contents, record: StoredRecord, counted: KeyCount): PartReading {
  const text = contents.get(profileKey(record.profileId, record.name));
  if (text === null) return { value: record.initial, fate: undefined, mends: [], keys: 1 };
  if (text === undefined && counted.least === 0) {
    return { value: record.initial, fate: counted.most > 0 ? 'maybeLost' : undefined, mends: [], keys: 0 };
  }
  const sound = parseStored(record.schema, text);
  if (sound !== undefined) return { value: sound, fate: undefined, mends: [], keys: 1 };
  const value = salvage(record, text);
  return { value, fate: 'lost', mends: [recordWrite(record, value)], keys: 1 };
}
