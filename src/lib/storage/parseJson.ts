import * as v from 'valibot';

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Returns the parsed value, or undefined when `text` is not a string of valid JSON. */
export function parseJson(text: unknown): unknown {
  const result = v.safeParse(jsonSchema, text);
  return result.success ? result.output : undefined;
}
