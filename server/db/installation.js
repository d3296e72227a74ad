import { sql } from 'kysely';
import { keyedDigest } from '../digest.js';
import { lockName } from './helpers.js';

const WRONG_KIND = {
  demo: 'This database holds a real shop, and the demo would let anyone sign in to it. Unset DATABASE_URL, or name another database.',
  production:
    'This database holds the demo, with its accounts and test orders. Give DATABASE_URL an empty database.',
};

/** `demo`, `production`, or undefined for a database that neither has used. */
export async function kindOfDatabase(db) {
  const { rows } = await sql`select to_regclass('installation') is not null as made`.execute(db);
  if (!rows[0].made) return undefined;
  return (await db.selectFrom('installation').select('kind').executeTakeFirst())?.kind;
}

/**
 * Marks a new database as of this `kind` and secret, and refuses one that is marked otherwise. The
 * table stands apart from the migrations, so that a refused database is never migrated.
 */
export const claimDatabase = (db, kind, secret) =>
  db.transaction().execute(async (trx) => {
    await lockName(trx, 'installation');
    await sql`create table if not exists installation (
      only_row boolean primary key default true check (only_row),
      kind text not null,
      secret_hash text
    )`.execute(trx);
    const secretHash = keyedDigest(secret, 'installation');
    const first = await trx
      .insertInto('installation')
      .values({ kind, secretHash })
      .onConflict((conflict) =>
        conflict
          .column('onlyRow')
          .doUpdateSet({ secretHash: sql`coalesce(installation.secret_hash, ${secretHash})` }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (first.kind !== kind) throw new Error(WRONG_KIND[kind]);
    if (first.secretHash !== secretHash) {
      throw new Error(
        "SECRET is not the one that this database was set up with. Restore it: under another, deleted accounts' numbers would earn the welcome gifts again.",
      );
    }
  });
