import assert from 'node:assert/strict';
import { signOut } from './harness/account.js';
import { inBothLanguages } from './harness/index.js';

inBothLanguages('signing out says that a write has no known result', async ({ shop, open }) => {
  const app = await open({ as: await shop.newShopper(), path: 'support/new' });
  await app.radio('support.topics.other').click();
  await app.field('support.message').fill('Where is it?');
  await app.page.route(/\/(tickets|idempotency-keys\/settle)$/, (call) => call.abort());
  await app.button('support.send').click();
  await app.see('common.writes.unknown');
  await signOut(app);
  await app.see('common.writes.abandoned');
  await app.screenshot('write-abandoned');
  await app.button('common.writes.dismiss').click();
  assert.equal(await app.page.getByTestId(/^write-/).count(), 0);
});
