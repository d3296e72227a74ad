import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';

// Left alone, the two drivers disagree on bigint, and both turn a calendar day into an instant.
const BIGINT = 20;
const DATE = 1082;
const parsers = { [BIGINT]: Number, [DATE]: String };

/** Opens the PostgreSQL server at `url`, or else the embedded one in `dataDir` or in memory. */
export async function openDatabase({ url, dataDir, poolSize }) {
  const pool = url
    ? await (await import('./server-pool.js')).serverPool({ url, poolSize, parsers })
    : await (await import('./embedded-pool.js')).embeddedPool({ dataDir, parsers });
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return Object.assign(db, { isOverloaded: pool.isOverloaded });
}
