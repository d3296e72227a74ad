// Statements for the few paths where a profile shows that building and planning them costs more
// than running them: the session, browsing and checkout. Everything else is a plain Kysely query.
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { digest } from '../digest.js';

class Placeholder {
  constructor(name) {
    this.name = name;
  }

  valueIn(values) {
    if (values[this.name] === undefined) throw new Error(`No value is given for ${this.name}.`);
    return values[this.name];
  }
}

/** Where a prepared statement takes the value of this name. */
export const param = (name) => sql.val(new Placeholder(name));

/** The `values` or `set` of a prepared write, with a parameter for each of `columns`. */
export const params = (columns) => Object.fromEntries(columns.map((name) => [name, param(name)]));

const namesByText = new Map();

/** The name under which PostgreSQL keeps the plan of this text, if it is a prepared statement's. */
export const statementName = (text) => namesByText.get(text);

/**
 * Compiles `build(db, variant)` once, and returns `run(db, values, variant)`, which gives its rows.
 * The builder never sees the values: it places them with `param`. A `variant` is a small JSON value
 * that picks among a few forms of the statement.
 *
 * Name the result's columns. A kept plan that selects `*` fails once a migration adds a column.
 */
export function prepared(build) {
  const compiled = new Map();
  return async (db, values, variant) => {
    const key = JSON.stringify(variant);
    if (!compiled.has(key)) {
      const statement = build(db, variant).compile(db);
      compiled.set(key, statement);
      namesByText.set(statement.sql, digest(statement.sql).slice(0, 32));
    }
    const { query, queryId, sql: text, parameters: places } = compiled.get(key);
    const parameters = places.map((at) => (at instanceof Placeholder ? at.valueIn(values) : at));
    return (await db.executeQuery({ query, queryId, sql: text, parameters })).rows;
  };
}

/** As `prepared`, for a statement's first row, if it has one. */
export function preparedRow(build) {
  const run = prepared(build);
  return async (db, values, variant) => (await run(db, values, variant))[0];
}

const LOOKUP = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };

/**
 * Reads a row by its id, where `build(db, anyId)` selects with `id = anyId`. Requests that arrive
 * together share one statement, which starts after all of them, so none sees an older state.
 */
export function preparedLookup(build) {
  // The subquery hides the list's length, so that PostgreSQL keeps one plan for all lengths.
  const run = prepared((db) => build(db, sql`any((select ${param('ids')}::uuid[])::uuid[])`));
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
