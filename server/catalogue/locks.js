// Writers of the catalogue take turns, so that checks on names and SKUs hold. Orders take no turn.
import { sql } from 'kysely';
import { lockName } from '../db/helpers.js';
import { conflict } from '../http/errors.js';

const BULK_WRITE = 'catalogue bulk write';

/** Waits for edits under way, and keeps out all others until the transaction ends. */
export const lockForBulkWrite = (trx) => lockName(trx, BULK_WRITE);

/** For work at start-up, which waits for another process's and is never refused. */
export async function waitForCatalogue(trx) {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${BULK_WRITE}, 0))`.execute(trx);
  await lockCatalogue(trx);
}

/** For one edit. It is refused during an import: waiting would hold a connection that orders need. */
export async function lockCatalogue(trx) {
  const { rows } = await sql`
    select pg_try_advisory_xact_lock_shared(hashtextextended(${BULK_WRITE}, 0)) as locked`.execute(
    trx,
  );
  if (!rows[0].locked)
    throw conflict('import_running', 'An import is running. Try again when it has ended.');
  await lockName(trx, 'catalogue');
}
