import { sql } from 'kysely';

// Ids that grow with time keep inserts at the end of their indexes.
export { v7 as newId } from 'uuid';

/** A jsonb value. The drivers would read a bare array as a PostgreSQL array. */
export const json = (value) => JSON.stringify(value);

/** The right side of `= any(…)`: one statement for a list of any length. */
export const anyOf = (values) => sql`any(${values})`;

/** The `set` of an upsert that takes these columns from the refused row. */
export const fromExcluded = (columns) =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));

/** A number above the `seq` of every row that `table` has, and below that of every later one. */
export const nextSeqOf = (table) => sql`nextval(pg_get_serial_sequence(${table}, 'seq'))`;

/**
 * Inserts any number of rows, sent as one parameter. A column that only some rows have is null in
 * the others, and a jsonb value is given as it is.
 */
export async function insertRows(db, table, rows, onConflict) {
  if (rows.length === 0) return;
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const names = columns.map((column) => column.replace(/[A-Z]/g, '_$&').toLowerCase());
  const records = rows.map((row) =>
    Object.fromEntries(names.map((name, at) => [name, row[columns[at]]])),
  );
  await db
    .insertInto(table)
    .columns(columns)
    .expression(
      sql`select ${sql.join(columns.map(sql.ref))}
        from jsonb_populate_recordset(null::${sql.table(table)}, ${json(records)}::text::jsonb)`,
    )
    .$if(Boolean(onConflict), (insert) => insert.onConflict(onConflict))
    .execute();
}

export const anyRow = async (query) =>
  Boolean(
    await query
      .select(sql`1`.as('found'))
      .limit(1)
      .executeTakeFirst(),
  );

/**
 * The rows that `find(value)` gives for each of `values`. Given the list at once, the planner takes a
 * shopper's rows for a handful, and reads them all.
 */
export const probeEach = (db, values, type, find) =>
  db
    .selectFrom(sql`unnest(${opaqueParam(values, `${type}[]`)})`.as('wanted'))
    .crossJoinLateral(
      find(sql`wanted`)
        .offset(literal(0))
        .as('found'),
    )
    .selectAll('found');

/** Holds a named lock until the transaction ends, for work that has no row to lock. */
export const lockName = (trx, name) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);

/** Runs `work` and undoes it: a preview that cannot differ from the real thing. */
export async function rehearse(db, work) {
  const trx = await db.startTransaction().execute();
  try {
    return await work(trx);
  } finally {
    await trx.rollback().execute();
  }
}

/** Narrows a query by each of `filters` that has a value. */
export const whereGiven = (query, filters) =>
  Object.entries(filters).reduce(
    (narrowed, [column, value]) => (value == null ? narrowed : narrowed.where(column, '=', value)),
    query,
  );

/** One of our own constants, written into the statement so that its plan can use a partial index. */
export const literal = (constant) => sql.lit(constant);

/** A value that the planner cannot see, so that a statement is planned once for all its values. */
export const opaqueParam = (value, type) => sql`(select ${value}::${sql.raw(type)})`;
