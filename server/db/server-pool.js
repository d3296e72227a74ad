import pg from 'pg';
import { ServerClient, outage } from './server-client.js';
import { CONNECT_TIMEOUT_MS } from './write-limit.js';

// Frees the row locks of a process that froze, or lost its network, inside a transaction.
const IDLE_TRANSACTION_MS = 60_000;
const KEEP_ALIVE_MS = 10_000;

export async function serverPool({ url, poolSize = 10, parsers }) {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(parsers)) types.setTypeParser(Number(type), parse);
  const pool = new pg.Pool({
    Client: ServerClient,
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    max: poolSize,
    types,
  });
  // An idle connection that is lost leaves the pool. Unheard, it would also end the process.
  pool.on('error', () => {});
  try {
    (await pool.connect()).release();
  } catch (cause) {
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL cannot be reached: ${reason}.`, { cause });
  }
  return {
    connect: () => pool.connect().catch((error) => Promise.reject(outage(error))),
    end: () => pool.end(),
  };
}
