import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { useTestShop } from '../testing/shop.js';
import { newId } from './helpers.js';
import { pageOf } from './paging.js';

const shop = useTestShop();

test('pages give each row once and in order, for any owner, status and direction', async () => {
  const owners = [newId(), newId()];
  const statuses = ['new', 'open', 'shut'];
  const rows = Array.from({ length: 288 }, (_, n) => ({
    seq: n + 1,
    userId: owners[n % 2],
    status: statuses[n % 3],
  }));
  await sql`create table notes (seq bigint, user_id uuid, status text)`.execute(shop.db);
  await shop.db.insertInto('notes').values(rows).execute();
  const notes = shop.db.selectFrom('notes').selectAll();

  for (const oldestFirst of [true, false]) {
    for (const userId of [undefined, owners[1]]) {
      for (const status of [undefined, ...statuses, 'none']) {
        const seen = [];
        let cursor;
        do {
          const page = await pageOf(notes, { cursor, oldestFirst }, { userId, status });
          seen.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        const wanted = rows.filter(
          (row) => (userId ?? row.userId) === row.userId && (status ?? row.status) === row.status,
        );
        assert.deepEqual(seen, oldestFirst ? wanted : wanted.toReversed());
      }
    }
  }
});
