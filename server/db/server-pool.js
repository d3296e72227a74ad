import pg from 'pg';
import { Outage } from '../outage.js';

const MAX_PREPARED_STATEMENTS = 1_000;
// Bulk statements differ with each size of batch, so preparing them gains nothing.
const MAX_PREPARED_PARAMETERS = 60;
const CONNECT_TIMEOUT_MS = 10_000;
// Frees the row locks of a process that froze, or lost its network, inside a transaction.
const IDLE_TRANSACTION_MS = 60_000;
const KEEP_ALIVE_MS = 10_000;

const statementNames = new Map();

function statementName(text, values) {
  if (!values?.length || values.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

// Connection failures, shutdowns, a full disk, and a primary that has become a read-only standby.
const OUTAGE_CODES = /^(?:08|53|57P|25006|25P03)/;

const outage = (cause) => new Outage('The database is not available.', { cause });

class PreparingClient extends pg.Client {
  #lost = false;

  constructor(options) {
    super(options);
    this.on('error', () => (this.#lost = true));
  }

  query(text, values) {
    return super.query({ name: statementName(text, values), text, values }).catch((error) => {
      throw this.#lost || OUTAGE_CODES.test(error.code) ? outage(error) : error;
    });
  }
}

export async function serverPool({ url, poolSize = 10, parsers }) {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(parsers)) types.setTypeParser(Number(type), parse);
  const pool = new pg.Pool({
    Client: PreparingClient,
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
