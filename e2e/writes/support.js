import assert from 'node:assert/strict';

export const untried = {
  'POST /idempotency-keys/settle': 'It is what every other entry uses to settle its write.',
};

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
];
