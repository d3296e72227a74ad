import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { conflict } from './errors.js';

const seen = z
  .record(z.string(), z.unknown())
  .optional()
  .describe('The value that each changed field had when it was read. If one has moved: 409');

/** The body of an edit: the fields of `form`, and `seen`. */
export const withSeen = (form) => form.safeExtend({ seen });

const asJson = (value) => JSON.parse(JSON.stringify(value ?? null));

const isSame = (one, other) => isDeepStrictEqual(asJson(one), asJson(other));

/**
 * The changes in an edit's body, unless one would undo a value that its sender has not seen.
 * `current` is the record as replies show it, read under its lock.
 */
export function requireFreshEdit(current, { seen = {}, ...changes }) {
  const stale = Object.keys(changes).filter(
    (name) =>
      name in seen && !isSame(current[name], seen[name]) && !isSame(current[name], changes[name]),
  );
  if (stale.length === 0) return changes;
  throw conflict(
    'edit_conflict',
    `Changed since it was read: ${stale.join(', ')}.`,
    stale.map((field) => ({ field, code: 'edit_conflict', current: current[field] ?? null })),
  );
}
