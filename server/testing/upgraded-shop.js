import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { rebuildSearchIndex } from '../catalogue/search/rebuild.js';
import { migrate } from '../db/migrate.js';
import { openTestShop } from './shop.js';

const RELEASES = {
  '1.0.0': { lastMigration: '006-support.sql', stoppedAt: '2027-01-10T08:00:00Z' },
  '1.1.0': { lastMigration: '007-scale.sql', stoppedAt: '2027-01-18T08:00:00Z' },
};

/** A shop that `release` filled, upgraded. `around(db, upgrade)` may look at it before and after. */
export async function openUpgradedShop(release, around = (_db, upgrade) => upgrade()) {
  const { lastMigration, stoppedAt } = RELEASES[release];
  const shop = await openTestShop({}, async (db) => {
    await migrate(db, lastMigration);
    const rows = await readFile(new URL(`shop-${release}.sql`, import.meta.url), 'utf8');
    // As in a restore, the rows go in as they are, with no trigger.
    const load = `set local session_replication_role = replica; delete from settings; ${rows}`;
    await db.transaction().execute((trx) => sql.raw(load).execute(trx));
    await around(db, () => migrate(db));
    await rebuildSearchIndex(db);
  });
  shop.clock.set(stoppedAt);
  return shop;
}
