import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { until } from './until.js';

/** Set to a PostgreSQL server, it takes the embedded database's place in the tests. */
export const serverUrl = process.env.TEST_DATABASE_URL;

/** Test options for races, which the embedded database's single connection would hide. */
export const onServerOnly = { skip: !serverUrl && 'needs TEST_DATABASE_URL' };

/** Waits until `count` statements in this database wait for a lock. */
export const untilBlocked = (db, count = 1) =>
  until('a statement waits for a lock', async () => {
    const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
    return rows.length >= count;
  });

async function run(statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database on the test server. */
export async function scratchDatabase() {
  const name = `cashback_test_${randomBytes(6).toString('hex')}`;
  await run(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => run(`drop database ${name} with (force)`) };
}
