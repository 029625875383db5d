import * as v from 'valibot';
import { unreachable } from '../courseError';

export const integer = v.pipe(v.number(), v.integer());

// Cut to milliseconds first: engines differ on the service's six fractional digits.
export const instant = v.pipe(
  v.string(),
  v.transform(text => Date.parse(text.length === 27 ? `${text.slice(0, 23)}Z` : text)),
  v.finite(),
);

export const optionalInstant = v.nullish(instant, null);
export const optionalText = v.nullish(v.string(), '');
export const optionalList = <Item extends v.GenericSchema>(item: Item) =>
  v.nullish(v.array(item), () => []);

/** A reply of the wrong shape counts as no reply. Unknown keys are dropped. */
export function check<Schema extends v.GenericSchema>(
  schema: Schema,
  json: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, json);
  if (!result.success) throw unreachable();
  return result.output;
}
