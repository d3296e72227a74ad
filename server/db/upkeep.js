import { sql } from 'kysely';

/** The embedded database has no background workers: left alone, its log and tables only grow. */
export async function tendEmbedded({ db }) {
  await sql`vacuum (analyze)`.execute(db);
  await sql`checkpoint`.execute(db);
}
