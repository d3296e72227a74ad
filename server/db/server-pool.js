import pg from 'pg';
import { Outage } from '../outage.js';
import { statementName } from './prepared.js';
import { CONNECT_TIMEOUT_MS, MAX_WAITING } from './write-limit.js';

// These are set after connecting, because PgBouncer refuses them as start-up parameters.
const SESSION_SETUP = [
  // Frees the row locks of a process that froze, or lost its network, inside a transaction.
  "set idle_in_transaction_session_timeout = '60s'",
  // In a large shop, compiling a query takes longer than it saves, even for a whole table's sums.
  'set jit = off',
].join('; ');
const KEEP_ALIVE_MS = 10_000;

// Connection failures, shutdowns, a full disk, and a primary that has become a read-only standby.
const OUTAGE_CODES = /^(?:08|53|57P|25006|25P03)/;

const outage = (cause) => new Outage('The database is not available.', { cause });

/** What Kysely needs of a connection. It names prepared statements, and tells outages from faults. */
function connectionOver(client, lostClients) {
  return {
    query: (text, values) =>
      client.query({ name: statementName(text), text, values }).catch((error) => {
        throw lostClients.has(client) || OUTAGE_CODES.test(error.code) ? outage(error) : error;
      }),
    release: () => client.release(),
  };
}

export async function serverPool({ url, poolSize = 10, parsers }) {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(parsers)) types.setTypeParser(Number(type), parse);
  const lostClients = new WeakSet();
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    max: poolSize,
    types,
    onConnect: (client) => client.on('error', () => lostClients.add(client)).query(SESSION_SETUP),
  });
  // An idle connection that is lost leaves the pool. Without a listener, it would end the process.
  pool.on('error', () => {});
  try {
    (await pool.connect()).release();
  } catch (cause) {
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL cannot be reached: ${reason}.`, { cause });
  }
  return {
    connect: () =>
      pool.connect().then(
        (client) => connectionOver(client, lostClients),
        (error) => Promise.reject(outage(error)),
      ),
    isOverloaded: () => pool.waitingCount >= MAX_WAITING,
    end: () => pool.end(),
  };
}
