import * as fc from 'fast-check';
import * as v from 'valibot';

function shapedLike(schema: any): fc.Arbitrary<unknown> {
  const bound = (type: string) => schema.pipe?.find((action: any) => action.type === type)?.requirement;
  switch (schema.type) {
    case 'boolean':
      return fc.boolean();
    case 'string':
      return fc.string({ unit: 'binary' }).filter((text) => !(text in Object.prototype));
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
export function valuesOf(schema: v.GenericSchema): fc.Arbitrary<any> {
  return shapedLike(schema).filter((value) => v.is(schema, value));
}
