import assert from 'node:assert/strict';
import { IBAN, newQueen, receive } from '../harness/rewards.js';
import { addProduct } from '../harness/store.js';

export const untried = {
  'DELETE /rewards/follow': 'The app has no way to unfollow.',
};

const entriesOf = async (shopper, type) => (await shopper.get(`/points?type=${type}`)).items;

export default [
  {
    route: 'POST /wallet/convert',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({ as: shopper, path: 'wallet' });
      await app.field('wallet.convert.label').fill('2000');
      return {
        app,
        button: app.button('wallet.convert.action'),
        told: () => app.see('wallet.convert.done', { amount: 20 }),
        check: async () => assert.equal((await shopper.get('/wallet')).balanceAed, '20.00'),
      };
    },
  },
  {
    route: 'POST /withdrawals',
    async arrange({ shop, open }) {
      const queen = await newQueen(shop);
      const app = await open({ as: queen, path: 'withdraw' });
      await app.field('wallet.withdraw.amount').fill('70');
      await app.field('wallet.withdraw.iban').fill(IBAN);
      await app.field('wallet.withdraw.holder').fill('Test Holder');
      await app.button('wallet.withdraw.action').click();
      return {
        app,
        button: app.button('wallet.withdraw.confirm.action'),
        told: () => app.see('wallet.withdraw.done', { amount: 70 }),
        check: async () => assert.equal((await queen.get('/withdrawals')).items.length, 1),
      };
    },
  },
  {
    route: 'POST /rewards/follow',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({ as: shopper, path: 'rewards' });
      return {
        app,
        button: app.page.getByRole('button', { name: app.t('rewards.firstSteps.follow.title') }),
        told: () => app.see('rewards.firstSteps.followed', { points: 100 }),
        check: async () => assert.equal((await entriesOf(shopper, 'follow')).length, 1),
      };
    },
  },
  {
    route: 'POST /me/referral',
    async arrange({ shop, open }) {
      const [friend, shopper] = [await shop.newShopper(), await shop.newShopper()];
      const app = await open({ as: shopper, path: 'rewards/referral' });
      await app.field('rewards.referral.enter.label').fill(friend.user.referralCode);
      return {
        app,
        button: app.button('rewards.referral.enter.action'),
        told: () => app.see('rewards.referral.linked', { points: 500 }),
        check: async () => assert.equal((await friend.get('/referrals')).items.length, 1),
      };
    },
  },
  {
    route: 'POST /rewards/seen',
    repeatable: true,
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({ as: shopper, news: true });
      return {
        app,
        button: app.button('rewards.startShopping'),
        told: () => app.page.getByRole('dialog').waitFor({ state: 'detached' }),
        check: async () => assert.equal((await shopper.get('/rewards')).news, null),
      };
    },
  },
  {
    route: 'POST /notifications/read',
    repeatable: true,
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      await receive(shop, shopper, [[await addProduct(shop, '120')]]);
      const app = await open({ as: shopper });
      const bell = app.page.getByRole('button', { name: app.t('shop.home.inbox') });
      return {
        app,
        button: null,
        act: () => bell.click(),
        told: () => app.see('inbox.unread'),
        check: async () => assert.equal((await shopper.get('/notifications')).unread, 0),
      };
    },
  },
];
