import * as v from 'valibot';

/** Returns the parsed value, or undefined when `text` is missing, malformed or fails `schema`. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null | undefined,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema), text);
  return result.success ? result.output : undefined;
}
