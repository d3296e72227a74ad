import fastJson from 'fast-json-stringify';
import { z } from 'zod';
import { fieldProblems, id } from '../../rules/forms/fields.js';
import { malformed, missing } from './errors.js';

// The parts of replies. A reply carries only the fields that its schema lists.
export const money = z.string().describe('AED, with 2 decimals');
export const time = z.string().meta({ format: 'date-time' });
export const count = z.number().meta({ type: 'integer' });
export const facts = z.record(z.string(), z.unknown());
export const done = z.object({});
export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export const wholeList = (items) => ({ items, nextCursor: null });
export const mapItems = (list, view) => ({ ...list, items: list.items.map((item) => view(item)) });

export const idParams = z.object({ id });
export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .transform((seq) => seq || undefined)
    .optional(),
});

export const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    if (httpPart === 'params') return { error: missing('record') };
    const problems = fieldProblems(error.issues.slice(0, 20));
    const causes = problems.map(
      ({ field, code }) => `${field || httpPart}: ${code.replaceAll('_', ' ')}`,
    );
    return { error: malformed(problems[0].code, `Check ${causes.join('; ')}.`, problems) };
  };

/** Compiles on first use, which keeps a hundred routes out of the start-up time. */
export function serializerCompiler({ schema }) {
  let serialize;
  return (reply) => {
    serialize ??= fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }));
    return serialize(reply);
  };
}
