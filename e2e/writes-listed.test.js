import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeTable } from '../server/testing/route-table.js';
import { openTestShop } from '../server/testing/shop.js';
import { writeLists } from './harness/writes.js';

test('every write of the server is tried in e2e/writes, or has a reason not to be', async (t) => {
  const shop = await openTestShop();
  const { app, routes } = await routeTable(shop);
  t.after(() => app.close().then(shop.close));
  const writes = routes.filter(({ method }) => !['GET', 'HEAD'].includes(method));
  const listed = writeLists.flatMap((list) => [
    ...list.default.map(({ route }) => route),
    ...Object.keys(list.untried ?? {}),
  ]);
  assert.deepEqual(
    {
      missing: writes
        .filter(({ name, config }) => !config?.readOnly && !listed.includes(name))
        .map(({ name }) => name),
      gone: listed.filter((name) => !writes.some((route) => route.name === name)),
    },
    { missing: [], gone: [] },
  );
});
