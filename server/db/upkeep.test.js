import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from './connection.js';
import { tendEmbedded } from './upkeep.js';

test('upkeep gives the embedded database statistics and a checkpoint', async (t) => {
  const db = await openDatabase({});
  t.after(() => db.destroy());
  await sql`create table counted as select generate_series(1, 500)`.execute(db);
  const state = async () =>
    (
      await sql`select reltuples::int, (select checkpoint_lsn::text from pg_control_checkpoint())
        from pg_class where relname = 'counted'`.execute(db)
    ).rows[0];
  const before = await state();
  await tendEmbedded({ db });
  const after = await state();
  assert.deepEqual([before.reltuples, after.reltuples], [-1, 500]);
  assert.notEqual(after.checkpointLsn, before.checkpointLsn);
});
