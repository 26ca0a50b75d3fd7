import * as v from 'valibot';

/** Undefined when the text is missing, is not JSON or has another shape. */
export function parseStored<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string | null | undefined,
): Value | undefined {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  return parsed.success ? parsed.output : undefined;
}

export const integerWithin = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const AnyList = v.array(v.unknown());
export const AnyFields = v.record(v.string(), v.unknown());
