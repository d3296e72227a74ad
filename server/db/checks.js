import { sql } from 'kysely';

/** An acknowledged order must survive a power cut. */
export async function requireDurableCommits(db) {
  const { rows } = await sql`select name from pg_settings
    where name in ('fsync', 'synchronous_commit') and setting = 'off' order by name`.execute(db);
  if (rows.length > 0) {
    const names = rows.map(({ name }) => name).join(' and ');
    throw new Error(`PostgreSQL could lose acknowledged orders. Turn ${names} on.`);
  }
}

export async function requireUnicode(db) {
  const { rows } = await sql`select current_setting('server_encoding') as encoding`.execute(db);
  if (rows[0].encoding !== 'UTF8') {
    throw new Error(
      'This database cannot hold Arabic. Create it with: createdb --template=template0 --encoding=UTF8 <name>',
    );
  }
}
