import { readFile, readdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Migrator, sql } from 'kysely';

const folder = new URL('migrations/', import.meta.url);

// Requests queue behind a migration that waits for a table. It gives way long before PostgreSQL
// would look for a deadlock and might end a request, and then tries again.
const GIVE_WAY = "set local lock_timeout = '200ms'";
const LOCK_NOT_AVAILABLE = '55P03';
const TRIES = 100;
const PAUSE_MS = 300;

const migration = (file) => ({
  up: async (db) =>
    sql.raw(`${GIVE_WAY}; ${await readFile(new URL(file, folder), 'utf8')}`).execute(db),
});

const provider = {
  getMigrations: async () =>
    Object.fromEntries((await readdir(folder)).map((file) => [file, migration(file)])),
};

/** Applies what is new, or only up to the file `last`, in one transaction and under a lock. */
export async function migrate(db, last) {
  const migrator = new Migrator({ db, provider });
  for (let tries = 1; ; tries++) {
    const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
    if (!error) return;
    if (error.code !== LOCK_NOT_AVAILABLE || tries === TRIES) throw error;
    await sleep(PAUSE_MS);
  }
}
