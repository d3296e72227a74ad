import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { openDatabase } from '../db/connection.js';
import { audit, describeMismatch } from './audit.js';

// Waits for each line, so that a slow reader does not make them pile up in memory.
const print = (line) => promisify(process.stdout.write).call(process.stdout, `${line}\n`);

async function holdsShop(db) {
  const { rows } = await sql`select to_regclass('point_entries') as ledger`.execute(db);
  return rows[0].ledger != null;
}

/** `cashback audit`. A folder that is named wins over DATABASE_URL. */
export async function runAudit({ dataDir }) {
  const url = dataDir ? undefined : process.env.DATABASE_URL;
  if (!dataDir && !url) throw new Error('Name the shop to audit, by --data-dir or DATABASE_URL.');
  const noShop = new Error(`There is no shop in ${dataDir ?? 'the database at DATABASE_URL'}.`);
  // Opening the folder would make a database in it.
  if (dataDir && !existsSync(join(dataDir, 'database', 'PG_VERSION'))) throw noShop;

  const db = await openDatabase({ url, dataDir });
  let counts;
  try {
    if (!(await holdsShop(db))) throw noShop;
    counts = await audit(db, (mismatch) => print(describeMismatch(mismatch)));
  } finally {
    await db.destroy();
  }
  const { accounts, entries, orders, mismatches } = counts;
  await print(`Accounts: ${accounts}. Point entries: ${entries}. Orders: ${orders}.`);
  await print(mismatches === 0 ? 'The books agree.' : `Mismatches: ${mismatches}.`);
  process.exitCode = mismatches === 0 ? 0 : 1;
}
