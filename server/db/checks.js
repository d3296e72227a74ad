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

/** In the C locale, Arabic letters are not letters, and search would find no Arabic word. */
export async function requireArabicLetters(db) {
  const { rows } = await sql`select pg_encoding_to_char(encoding) = 'UTF8'
    and datctype not in ('C', 'POSIX') as fit
    from pg_database where datname = current_database()`.execute(db);
  if (!rows[0].fit) {
    throw new Error(
      'This database cannot search Arabic. Create it with: createdb --template=template0 --encoding=UTF8 --locale=C.UTF-8 <name>',
    );
  }
}
