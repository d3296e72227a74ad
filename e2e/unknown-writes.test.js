// What becomes of a write whose screen is gone before its result is known.
import assert from 'node:assert/strict';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';

const SETTLE = '**/idempotency-keys/settle';

/** Sends a new ticket while `handle` has its request, and the app cannot settle it. */
async function sendTicket({ shop, open }, handle) {
  const shopper = await shop.newShopper();
  const app = await open({ as: shopper, path: 'support' });
  await app.button('support.new').click();
  await app.radio('support.topics.other').click();
  await app.field('support.message').fill('Where is it?');
  await app.page.route(SETTLE, (call) => call.abort());
  await app.page.route(`${shop.origin}/tickets`, handle, { times: 1 });
  await app.button('support.send').click();
  await app.see('common.writes.unknown');
  return { app, tickets: async () => (await shopper.get('/tickets')).items.length };
}

const dropReply = (call) => call.fetch().then(() => call.abort());

inBothLanguages('an unknown write outlives Back, and holds back its repeat', async (test) => {
  const { app, tickets } = await sendTicket(test, dropReply);
  assert.deepEqual(await app.accessProblems(), []);
  await app.screenshot('write-unknown');
  await app.button('common.back').click();
  await app.button('support.new').click();
  await app.see('common.writes.unknown');
  await app.button('support.send').click();
  await app.see('errors.earlier_write_open');

  await app.page.unroute(SETTLE);
  await app.see('common.writes.done');
  await app.page.waitForFunction(() => document.querySelector('textarea').value === '');
  await app.screenshot('write-done');
  await app.button('common.writes.view').click();
  await app.see('support.waiting');
  assert.equal(await tickets(), 1);
});

browserTest('after a restart a done write is told, until it is dismissed', async (test) => {
  const { app, tickets } = await sendTicket(test, dropReply);
  await app.go('');
  await app.see('common.writes.unknown');
  await app.page.unroute(SETTLE);
  await app.page.reload();
  await app.see('common.writes.done');
  await app.screenshot('write-done-home');
  await app.button('common.writes.dismiss').click();
  await app.go('support/new');
  await eventually(() => app.field('support.message').inputValue(), '');
  assert.equal(await app.page.getByTestId(/^write-/).count(), 0);
  assert.equal(await tickets(), 1);
});

browserTest('a request that arrives after it was called not done stays not done', async (test) => {
  let held;
  const { app, tickets } = await sendTicket(test, (call) => {
    held = call.request();
    return call.abort();
  });
  await app.page.reload();
  await app.page.unroute(SETTLE);
  await app.see('common.writes.notDone');
  await eventually(() => app.field('support.message').inputValue(), 'Where is it?');
  await app.screenshot('write-not-done');
  assert.equal((await app.page.request.fetch(held)).status(), 409);
  assert.equal(await tickets(), 0);
});
