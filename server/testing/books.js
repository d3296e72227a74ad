import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { audit, checkBooks, describeMismatch } from '../audit/audit.js';
import { rehearse } from '../db/helpers.js';

export async function assertBooksAgree(db) {
  const mismatches = [];
  await audit(db, (mismatch) => mismatches.push(describeMismatch(mismatch)));
  assert.deepEqual(mismatches, []);
}

/** Spoils the books with `statement`, sees that the audit reports `finding`, and undoes it. */
export const assertFinds = (db, statement, finding) =>
  rehearse(db, async (trx) => {
    for (const table of ['point_entries', 'wallet_transactions', 'terms'])
      await sql.raw(`alter table ${table} disable trigger user`).execute(trx);
    await sql.raw(statement).execute(trx);
    const found = [];
    await checkBooks(trx, (mismatch) => found.push(describeMismatch(mismatch)));
    assert.ok(
      found.some((line) => line.includes(finding)),
      found.join('\n'),
    );
  });
