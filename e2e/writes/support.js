import assert from 'node:assert/strict';
import { DAY_MS } from '../../rules/time.js';
import { openConsole } from '../harness/staff.js';
import { addCategory } from '../harness/store.js';

export const untried = {
  'POST /idempotency-keys/settle': 'Every other entry uses it to settle its write.',
};

const APPLICATION = { licenceNo: 'CN123', contact: '0501234567' };

async function newTicket(shop) {
  const shopper = await shop.newShopper();
  const { id } = await shopper.post('/tickets', { topic: 'other', text: 'Hello' });
  return { shopper, id, read: () => shopper.get(`/tickets/${id}`) };
}

async function typeMessage(app, { read }) {
  await app.field('support.message').fill('One more thing');
  return {
    app,
    button: app.button('support.send'),
    told: () => app.page.getByRole('listitem').getByText('One more thing').waitFor(),
    check: async () => assert.equal((await read()).messages.length, 2),
  };
}

const inSheet = (app, key) => app.sheet.getByRole('button', { name: app.t(key), exact: true });

export default [
  {
    route: 'POST /tickets',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({ as: shopper, path: 'support/new' });
      await app.radio('support.topics.other').click();
      await app.field('support.message').fill('Hello');
      return {
        app,
        button: app.button('support.send'),
        told: () => app.see('support.waiting'),
        check: async () => assert.equal((await shopper.get('/tickets')).items.length, 1),
      };
    },
  },
  {
    route: 'POST /tickets/:id/messages',
    async arrange({ shop, open }) {
      const ticket = await newTicket(shop);
      return typeMessage(
        await open({ as: ticket.shopper, path: `support/tickets/${ticket.id}` }),
        ticket,
      );
    },
  },
  {
    route: 'POST /staff/tickets/:id/messages',
    async arrange(test) {
      const ticket = await newTicket(test.shop);
      return typeMessage(await openConsole(test, `tickets/${ticket.id}`), ticket);
    },
  },
  {
    route: 'POST /staff/tickets/:id/status',
    async arrange(test) {
      const { id, read } = await newTicket(test.shop);
      const app = await openConsole(test, `tickets/${id}`);
      return {
        app,
        button: app.button('staff.steps.closed'),
        told: () => app.see('staff.tickets.closed'),
        check: async () => assert.equal((await read()).status, 'closed'),
      };
    },
  },
  {
    route: 'POST /seller-applications',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({ as: shopper, path: 'sell' });
      await app.field('support.seller.company').fill('Saqr Trading');
      await app.field('support.seller.licenceNo').fill(APPLICATION.licenceNo);
      await app.button('common.continue').click();
      await app.page.getByRole('checkbox').first().click();
      await app.button('common.continue').click();
      await app.field('support.seller.contact').fill(APPLICATION.contact);
      return {
        app,
        button: app.button('support.seller.send'),
        told: () => app.see('support.seller.next.new'),
        check: async () =>
          assert.equal((await shopper.get('/seller-applications')).items.length, 1),
      };
    },
  },
  {
    route: 'POST /staff/seller-applications/:id/status',
    alone: true,
    async arrange(test) {
      const shopper = await test.shop.newShopper();
      const company = `Falaj ${shopper.user.referralCode}`;
      const categories = [(await addCategory(test.shop)).id];
      await shopper.post('/seller-applications', { ...APPLICATION, company, categories });
      const app = await openConsole(test, 'applications');
      await app.page.getByRole('radio', { name: app.t('common.all') }).click();
      return {
        app,
        button: app.row(company).getByRole('button', { name: app.t('staff.steps.reviewing') }),
        told: () => app.row(company).getByText(app.t('staff.statuses.reviewing')).waitFor(),
        check: async () =>
          assert.equal((await shopper.get('/seller-applications')).items[0].status, 'reviewing'),
      };
    },
  },
  {
    route: 'PATCH /staff/settings',
    async arrange(test) {
      const app = await openConsole(test, 'settings');
      await app.button('staff.settings.returns.change').click();
      await app.field('staff.settings.fields.returnInstructionsEn').fill('We collect it.');
      return {
        app,
        button: inSheet(app, 'common.save'),
        told: () => app.see('common.saved'),
        async check() {
          const { returnInstructionsEn } = await test.shop.staff.get('/staff/settings');
          assert.equal(returnInstructionsEn, 'We collect it.');
        },
      };
    },
  },
  {
    route: 'PATCH /staff/pages/:slug',
    async arrange(test) {
      const app = await openConsole(test, 'pages');
      await app.button('common.edit').first().click();
      await app.field('staff.pages.textEn').fill('Be fair.');
      return {
        app,
        button: inSheet(app, 'staff.pages.publish'),
        told: () => app.see('common.saved'),
        check: async () =>
          assert.equal((await test.shop.api.get('/pages')).items[0].textEn, 'Be fair.'),
      };
    },
  },
  {
    route: 'POST /demo/clock',
    alone: true,
    async arrange(test) {
      const today = async () => new Date((await test.shop.api.get('/shop')).now) / DAY_MS;
      const before = await today();
      const app = await openConsole(test, 'settings');
      await app.button('staff.settings.clock.advance').click();
      await app.field('staff.settings.clock.days').fill('1');
      return {
        app,
        button: inSheet(app, 'staff.settings.clock.advance'),
        told: () => app.sheet.waitFor({ state: 'detached' }),
        check: async () => assert.equal(Math.round((await today()) - before), 1),
      };
    },
  },
];
