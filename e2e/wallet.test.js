import assert from 'node:assert/strict';
import { apiClient } from './harness/api.js';
import { eventually } from './harness/eventually.js';
import { DEMO_CODE, browserTest, inBothLanguages } from './harness/index.js';
import {
  IBAN,
  askToReturn,
  earn,
  grant,
  newQueen,
  refund,
  seeBalance,
  seeCleared,
} from './harness/rewards.js';
import { addProduct } from './harness/store.js';

const TYPED_IBAN = 'ae07 0331 2345 6789 0123 456';

inBothLanguages('1,000 points become 10.00 AED, once back online', async ({ shop, open }) => {
  const shopper = await shop.newShopper({ afterLaunch: true });
  await grant(shop, shopper, 700);
  const app = await open({ as: shopper, path: 'rewards' });
  await seeCleared(app, 1000);
  await app.button('rewards.shortcuts.Wallet').click();
  const [field, convert] = [app.field('wallet.convert.label'), app.button('wallet.convert.action')];

  await field.fill('1100');
  await app.see('errors.not_enough_points');
  await field.fill('٢٥٠');
  await app.see('errors.points_not_multiple');
  await app.button('wallet.all').click();
  await seeBalance(app, 'wallet.credit', app.format.formatAed(0));
  await app.seeText(app.format.formatAed(10));
  assert.deepEqual(await app.accessProblems(), []);

  await app.context.setOffline(true);
  await app.see('wallet.offline');
  await eventually(() => convert.isDisabled());
  await app.context.setOffline(false);
  assert.equal(await field.inputValue(), '1000');
  await convert.click();
  await seeBalance(app, 'wallet.credit', app.format.formatAed(10));
  await app.seeText(app.format.formatAed(10, { signed: true }));
  await app.button('common.back').click();
  await seeCleared(app, 0);
  await app.see('rewards.earnedLessSpent', { earned: 1000, spent: 1000 });
});

inBothLanguages('only a Queen withdraws, and follows the request', async ({ shop, open }) => {
  const scouts = await open({ as: await shop.newShopper({ afterLaunch: true }), path: 'rewards' });
  await scouts.button('rewards.shortcuts.Wallet').waitFor();
  assert.equal(await scouts.button('rewards.shortcuts.Withdraw').count(), 0);
  await scouts.go('withdraw');
  await scouts.see('errors.queen_only');
  await scouts.see('rewards.progress.toGo', { points: 24_700, tier: 'queen' });

  const queen = await newQueen(shop);
  const app = await open({ as: queen, path: 'rewards' });
  await app.button('rewards.shortcuts.Withdraw').click();
  const [amount, iban] = ['amount', 'iban'].map((name) => app.field(`wallet.withdraw.${name}`));
  const send = app.button('wallet.withdraw.action');
  await iban.fill('gb');
  await app.see('errors.iban_not_uae');
  await iban.fill(TYPED_IBAN.replace(/6$/, '7'));
  await app.see('errors.iban_checksum');
  await iban.fill(TYPED_IBAN);
  await app.see('wallet.withdraw.ibanValid');
  await amount.fill('254');
  await app.see('errors.not_enough_points');
  await amount.fill('٦٠٫٥٠');
  await app.see('wallet.withdraw.uses', { points: 6050, left: 19_250 });
  assert.deepEqual(await app.accessProblems(), []);

  await app.context.setOffline(true);
  await app.see('wallet.offline');
  await eventually(() => send.isDisabled());
  await app.context.setOffline(false);
  await send.click();
  await app.see('errors.required');
  await app.field('wallet.withdraw.holder').fill('Test Holder');
  await send.click();
  await app.seeText('AE07 0331 2345 6789 0123 456');
  await app.button('wallet.withdraw.confirm.action').click();
  await app.page.getByText(app.t('wallet.withdraw.statuses.requested'), { exact: true }).waitFor();
  await app.seeText('AE07 •••• 3456');
  await eventually(() => iban.inputValue(), '');

  const [request, ...others] = (await queen.get('/withdrawals')).items;
  assert.deepEqual([request.amountAed, others], ['60.50', []]);
  await shop.staff.post(`/staff/withdrawals/${request.id}/status`, {
    status: 'rejected',
    note: 'The name does not match',
  });
  await app.page.reload();
  await app.see('wallet.withdraw.rejections.by_staff', { points: 6050 });
  await app.seeText('The name does not match');
  await app.go(`points/${(await queen.get('/points?effect=deducted')).items[0].id}`);
  await app.see('rewards.entries.withdrawal_requested.text_rejected', request);
});

browserTest(
  'a Queen below the smallest withdrawal sees what is missing',
  async ({ shop, open }) => {
    const queen = await newQueen(shop);
    await queen.post('/wallet/convert', { points: 20_300 });
    const app = await open({ as: queen, path: 'withdraw' });
    await seeBalance(app, 'wallet.withdraw.available', app.format.formatAed(50));
    await app.button('wallet.withdraw.action').waitFor();

    await queen.post('/wallet/convert', { points: 100 });
    await app.page.reload();
    await app.see('wallet.withdraw.tooFew', { points: 100 });
    await seeBalance(app, 'wallet.withdraw.available', app.format.formatAed(0));
    assert.equal(await app.button('wallet.withdraw.action').count(), 0);
  },
);

browserTest('an email account is led to verify its phone', async ({ shop, open }) => {
  const email = 'no-phone@example.com';
  await shop.api.post('/auth/email', { email });
  const { token } = await shop.api.post('/auth/email', { email, code: DEMO_CODE });
  const app = await open({ as: apiClient(shop.origin, token), path: 'wallet' });
  await app.button('wallet.verifyPhone').click();
  await app.page.waitForURL('**/account/phone');
});

browserTest(
  'a former Queen is told of her withdrawal, and still finds it',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper();
    const lines = [[await addProduct(shop, '14000')]];
    const order = await earn(shop, shopper, lines);
    const { payableAt } = await shopper.post('/withdrawals', { iban: IBAN, amountAed: '60' });
    await shopper.post('/rewards/seen', { tier: 'queen' });
    const app = await open({ as: shopper, path: 'withdraw', news: true });
    await app.see('wallet.withdraw.waits.return_window', { at: payableAt });
    const request = await askToReturn(shopper, order, lines);
    await app.page.reload();
    await app.see('wallet.withdraw.waits.open_return');

    await refund(shop.staff, request);
    await app.go('rewards');
    await app.see('rewards.drop.withdrawalStopped', { amountAed: 60, points: 6000 });
    await app.button('rewards.drop.close').click();
    await app.button('rewards.shortcuts.Withdrawals').click();
    await app.see('wallet.withdraw.rejections.points_reversed', { points: 6000 });
  },
);
