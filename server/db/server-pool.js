import pg from 'pg';

const MAX_PREPARED_STATEMENTS = 1_000;
// Bulk statements differ with each size of batch, so preparing them gains nothing.
const MAX_PREPARED_PARAMETERS = 60;
const CONNECT_TIMEOUT_MS = 10_000;

const statementNames = new Map();

function statementName(text, values) {
  if (!values?.length || values.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

// A lost connection fails the query that is using it; unheard, it would also end the process.
const alreadyReported = () => {};

class PreparingClient extends pg.Client {
  constructor(options) {
    super(options);
    this.on('error', alreadyReported);
  }

  query(text, values) {
    return super.query({ name: statementName(text, values), text, values });
  }
}

export function serverPool({ url, poolSize = 10, parsers }) {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(parsers)) types.setTypeParser(Number(type), parse);
  return new pg.Pool({
    Client: PreparingClient,
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    max: poolSize,
    types,
  }).on('error', alreadyReported);
}
