import { sql } from 'kysely';
import { readConfig } from './config.js';
import { openDatabase } from './db/connection.js';

/**
 * `cashback after-restore`. A backup knows nothing of the numbers issued after it, or of the
 * sessions that were ended, so every counter jumps ahead and everyone signs in again.
 */
export async function afterRestore({ skip }) {
  const db = await openDatabase(readConfig(process.env, ['DATABASE_URL']).database);
  const repair = async (trx) => {
    await sql`select setval(oid, nextval(oid) + ${skip}) from pg_class
      where relkind = 'S' and relnamespace = current_schema()::regnamespace`.execute(trx);
    await trx.deleteFrom('sessions').execute();
  };
  await db
    .transaction()
    .execute(repair)
    .finally(() => db.destroy());
  console.log(
    `New numbers start ${skip.toLocaleString('en')} further on. Every session has ended.`,
  );
}
