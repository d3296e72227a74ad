// One connection to a PostgreSQL server. Most of a statement's cost is its trip there and back, so
// statements whose answers nobody reads wait, and travel with the next one.
import pg from 'pg';
import { Outage } from '../outage.js';
import { UNREAD } from './prepared.js';

const MAX_PREPARED_STATEMENTS = 1_000;
// Bulk statements differ with each size of batch, so preparing them gains nothing.
const MAX_PREPARED_PARAMETERS = 60;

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

export const outage = (cause) => new Outage('The database is not available.', { cause });

export class ServerClient extends pg.Client {
  #lost = false;
  #inTransaction = false;
  #waiting = [];

  constructor(options) {
    super({ ...options, pipeline: true });
    this.on('error', () => (this.#lost = true));
  }

  async query(text, values = []) {
    if (text === 'begin') {
      this.#inTransaction = true;
      return this.#wait(text, values);
    }
    if (text === 'rollback') this.#waiting = [];
    // Only a read goes with `begin`: should that fail, a write behind it would commit on its own.
    if (this.#waiting[0]?.text === 'begin' && !text.startsWith('select')) await this.#send();
    if (this.#inTransaction && text.startsWith(UNREAD)) return this.#wait(text, values);
    if (text === 'commit' || text === 'rollback') this.#inTransaction = false;
    this.#waiting.push({ text, values });
    return this.#send();
  }

  #wait(text, values) {
    // A value that cannot be written out must throw now, while that still stops the commit.
    JSON.stringify(values);
    this.#waiting.push({ text, values });
    return { rows: [] };
  }

  /** Sends all that waits in one packet. It gives the last answer, or the first failure. */
  #send() {
    const statements = this.#waiting.splice(0);
    const { stream } = this.connection;
    return new Promise((resolve, reject) => {
      stream.cork();
      for (const statement of statements) {
        const query = new pg.Query(statement.text, statement.values, (error, answer) => {
          if (error) reject(this.#lost || OUTAGE_CODES.test(error.code) ? outage(error) : error);
          else if (statement === statements.at(-1)) resolve(answer);
        });
        query.name = statementName(statement.text, statement.values);
        super.query(query);
      }
      stream.uncork();
    });
  }
}
