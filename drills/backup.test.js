import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { askToReturn, buy, deliver, refund } from '../server/demo/driver.js';
import { picture } from '../server/testing/uploads.js';
import { printedUnder } from './harness/manual.js';
import { postgresBin } from './harness/postgres.js';
import { serve, upload, useSite } from './harness/site.js';

const site = useSite();
const cli = fileURLToPath(new URL('../server/cli.js', import.meta.url));

/** Runs the commands under a heading of the manual, as they are printed there. */
function follow(heading, env) {
  const steps = printedUnder('backup.md', heading, 'sh');
  return promisify(execFile)('sh', ['-ec', `cashback() { node "$CLI" "$@"; }\n${steps}`], {
    env: { ...env, CLI: cli, PATH: postgresBin + delimiter + process.env.PATH },
  });
}

async function photoBytes(origin, id, token) {
  const reply = await fetch(`${origin}/media/${id}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  assert.equal(reply.status, 200);
  return Buffer.from(await reply.arrayBuffer());
}

test('a backup of a running shop restores with its books and photos, and issues no number twice', async () => {
  const [shopper, leaver] = [await site.signIn(), await site.signIn()];
  const addPhoto = async ({ token }, width) => {
    const bytes = await picture(width).jpeg().toBuffer();
    return (await (await upload(`${site.nextOrigin()}/media`, token, bytes)).json()).id;
  };
  const photoIds = [await addPhoto(site.staff, 80), await addPhoto(shopper, 90)];
  const product = await site.addProduct({ imageIds: [photoIds[0]], titleAr: 'غلاية' });
  const order = await deliver(site.staff, await buy(shopper, [[product, 3]]));
  const request = await askToReturn(shopper, order, [[product]], { photoIds: [photoIds[1]] });
  await refund(site.staff, request);
  await shopper.post('/wallet/convert', { points: 1_000 });

  async function view(client) {
    const lists = ['/orders', '/points', '/wallet', `/products?q=${encodeURIComponent('غلاية')}`];
    return {
      lists: await Promise.all(lists.map(async (url) => (await client.get(url)).items)),
      photos: await Promise.all(
        photoIds.map((id) => photoBytes(site.nextOrigin(), id, client.token)),
      ),
    };
  }
  const before = await view(shopper);
  assert.ok(before.lists.every((items) => items.length > 0));

  const BACKUP = join(site.folder, 'backup');
  await follow('Back up', { ...site.env, BACKUP });
  const lost = await buy(shopper, [[product]]);
  await leaver.delete('/me');
  await Promise.all(site.servers.map((server) => server.stop()));
  rmSync(site.env.MEDIA_DIR, { recursive: true });
  const env = {
    ...site.env,
    DATABASE_URL: await site.cluster.createDatabase('restored'),
    MEDIA_DIR: join(site.folder, 'restored-media'),
  };
  await follow('Restore', { ...env, BACKUP });

  site.servers = [await serve(env)];
  await assert.rejects(leaver.get('/me'), { code: 'not_signed_in' });
  const back = await site.signIn(shopper.user.phone);
  assert.deepEqual(await view(back), before);
  assert.ok((await buy(back, [[product]])).number > lost.number);
});
