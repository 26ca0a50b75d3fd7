import * as fc from 'fast-check';
import * as v from 'valibot';

import { PART_NAMES, type PartName, partNamed } from '../../src/training/parts';
import { RunEvent } from '../../src/training/runPlan';

function shapedLike(schema: any): fc.Arbitrary<unknown> {
  const bound = (type: string) => schema.pipe?.find((action: any) => action.type === type)?.requirement;
  switch (schema.type) {
    case 'boolean':
      return fc.boolean();
    case 'string':
      if (bound('iso_date')) return fc.constantFrom('2026-01-15', '2026-01-16', '2027-12-31');
      if (bound('regex')) return fc.stringMatching(bound('regex'));
      return fc.string({ unit: fc.constantFrom(...'abcxyz09-,"\\\nñ♞'), minLength: 1 });
    case 'number':
      return fc.integer({ min: bound('min_value') ?? 0, max: Math.min(bound('max_value') ?? 99, 2 ** 30) });
    case 'literal':
      return fc.constant(schema.literal);
    case 'picklist':
      return fc.constantFrom(...schema.options);
    case 'union':
    case 'variant':
      return fc.oneof(...(schema.options as v.GenericSchema[]).map(valuesOf));
    case 'nullable':
      return fc.option(valuesOf(schema.wrapped));
    case 'optional':
    case 'non_optional':
      return valuesOf(schema.wrapped);
    case 'array':
      return fc.array(valuesOf(schema.item));
    case 'record':
      return fc.dictionary(valuesOf(schema.key), valuesOf(schema.value), { noNullPrototype: true });
    case 'object': {
      const fields = Object.entries<v.GenericSchema>(schema.entries);
      const model = Object.fromEntries(fields.map(([name, field]) => [name, valuesOf(field)]));
      const isRequired = (field: any) => field.type !== 'optional' || field.default !== undefined;
      const requiredKeys = fields.filter(([, field]) => isRequired(field)).map(([name]) => name);
      return fc.record(model, { requiredKeys, noNullPrototype: true });
    }
    default:
      throw new Error(`valuesOf needs a case for schemas of type ${schema.type}`);
  }
}

/** Values that a schema accepts, so that the properties cover a part as soon as it is in the table. */
function valuesOf(schema: v.GenericSchema): fc.Arbitrary<any> {
  // Parsing throws at a rule that `shapedLike` does not know, where a filter would draw for ever.
  return shapedLike(schema).map((value) => v.parse(schema, value));
}

/** The parts of the table that have no action of their own. */
export const PLAIN_PARTS = PART_NAMES.filter((name) => name !== 'attempts' && name !== 'runEvents');

export function changesTo(name: PartName) {
  const { kind, schema } = partNamed(name);
  return valuesOf(kind === 'log' ? (schema as any).item : schema);
}

/** Of every kind. The app plans no test of exercises. */
export const runRequests = valuesOf(RunEvent)
  .filter((event) => 'id' in event && !(event.kind === 'test' && event.ofExercises))
  .map(({ id, createdAt, ...request }) => request);
