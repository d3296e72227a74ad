import { readFile, readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const folder = new URL('migrations/', import.meta.url);

const migration = (file) => ({
  up: async (db) => sql.raw(await readFile(new URL(file, folder), 'utf8')).execute(db),
});

const provider = {
  getMigrations: async () =>
    Object.fromEntries((await readdir(folder)).map((file) => [file, migration(file)])),
};

/** Applies what is new, or only up to the file `last`, in one transaction and under a lock. */
export async function migrate(db, last) {
  const migrator = new Migrator({ db, provider });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
}
