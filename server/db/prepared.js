import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { anyOf, opaqueParam } from './helpers.js';

/** Stands for a value while its statement is built. */
class Slot {
  constructor(name) {
    this.name = name;
  }
}

/**
 * A statement for a busy path: `build(db, values)` is compiled once, and then only run. It gets
 * stand-ins for the values, so it may ask whether one is undefined but never what it is. Each set
 * of defined values is compiled apart, and so is each `variant`, which `build` gets as it is.
 */
export function prepared(build) {
  const statements = new Map();
  return async (db, values, variant = '') => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const shape = `${variant} ${names}`;
    if (!statements.has(shape)) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      const { parameters: blanks, ...statement } = build(db, slots, variant).compile(db);
      statements.set(shape, { blanks, statement });
    }
    const { blanks, statement } = statements.get(shape);
    const parameters = blanks.map((given) => (given instanceof Slot ? values[given.name] : given));
    return (await db.executeQuery({ parameters, ...statement })).rows;
  };
}

/** As `prepared`, for a statement's first row, if it has one. */
export function preparedRow(build) {
  const run = prepared(build);
  return async (db, values) => (await run(db, values))[0];
}

const LOOKUP = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };

/**
 * Reads a row by its id, where `build(db, anyId)` selects with `id = anyId`. Requests that arrive
 * together share one statement, which starts after all of them, so none sees an older state.
 */
export function preparedLookup(build) {
  const run = prepared((db, { ids }) =>
    build(db, anyOf(sql`${opaqueParam(ids, 'uuid[]')}::uuid[]`)),
  );
  const loaders = new WeakMap();
  const loadFrom = (db) => async (ids) => {
    const rows = await run(db, { ids });
    return ids.map((id) => rows.find((row) => row.id === id));
  };
  return (db, id) => {
    if (!loaders.has(db)) loaders.set(db, new DataLoader(loadFrom(db), LOOKUP));
    return loaders.get(db).load(id);
  };
}

export const UNREAD = '/* unread */';

/**
 * As `prepared`, for a write whose answer is not needed. In a transaction it may be sent with the
 * next statement or the commit, which then throws its failure.
 */
export function preparedWrite(build) {
  const run = prepared((db, values) => sql`${sql.raw(UNREAD)} ${build(db, values)}`);
  return async (db, values) => void (await run(db, values));
}
