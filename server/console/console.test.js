import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCALES } from '../../rules/choices.js';
import { setStaffRole } from '../accounts/users.js';
import { advance, buy } from '../demo/driver.js';
import { runCardActions } from '../payments/actions.js';
import { MAX_WAITING_TICKETS } from '../support/tickets.js';
import { onServerOnly } from '../testing/database.js';
import { busyShopper } from '../testing/records.js';
import { routeTable } from '../testing/route-table.js';
import { useTestShop } from '../testing/shop.js';
import { wordingIn } from '../testing/words.js';
import { receive } from '../testing/rewards.js';
import { sendFile, uploadPhoto } from '../testing/uploads.js';
import { MAX_COUNTED } from './waiting.js';

const shop = useTestShop();
const CAMPAIGN = {
  name: 'Eid',
  bonusMultiplier: 2,
  startsAt: '2027-01-01T00:00',
  endsAt: '2027-03-01T00:00',
};

const newRecords = async () => busyShopper(shop, await shop.addProduct('40.00'));
const readLog = async () => (await shop.staff.get('/staff/log')).items;

async function loggedSince(last) {
  const log = await readLog();
  return log.slice(
    0,
    log.findIndex(({ id }) => id === last.id),
  );
}

async function failingCapture({ shopper, product }) {
  const { acquirer } = shop.gateways;
  const { capture } = acquirer;
  acquirer.capture = () => Promise.reject(new Error('The bank is closed'));
  await advance(shop.staff, 'orders', await buy(shopper, [[product]]), 'paid');
  acquirer.capture = capture;
  return (await shop.staff.get('/staff/card-actions')).items[0];
}

async function declinedRefund(shopper, product) {
  const { acquirer } = shop.gateways;
  const { refund } = acquirer;
  const order = await advance(shop.staff, 'orders', await buy(shopper, [[product]]), 'paid');
  acquirer.refund = async () => 'declined';
  await advance(shop.staff, 'orders', order, 'cancelled');
  await runCardActions(shop);
  acquirer.refund = refund;
  return (await shop.staff.get('/staff/card-actions')).items.find(({ kind }) => kind === 'refund');
}

test('what waits is counted by queue and status, and leaves the count once it is decided', async () => {
  const records = await newRecords();
  const action = await failingCapture(records);
  await advance(shop.staff, 'returns', records.request, 'approved');
  assert.deepEqual(await shop.staff.get('/staff/waiting'), {
    orders: { placed: 1, paid: 1, shipped: 0 },
    returns: { requested: 0, approved: 1 },
    withdrawals: { requested: 1, approved: 0 },
    tickets: { open: 1 },
    applications: { new: 1, reviewing: 0 },
    reviews: { reported: 0 },
    cards: { failing: 1 },
  });
  await shop.staff.post(`/staff/card-actions/${action.id}/retry`);
  await shop.staff.post(`/staff/tickets/${records.ticket.id}/messages`, { text: 'On its way' });
  const { cards, tickets } = await shop.staff.get('/staff/waiting');
  assert.deepEqual([cards, tickets], [{ failing: 0 }, { open: 0 }]);
});

test('a count stops at its cap', async () => {
  for (let tickets = 0; tickets <= MAX_COUNTED; tickets += MAX_WAITING_TICKETS) {
    const shopper = await shop.signUp();
    for (let own = 0; own < MAX_WAITING_TICKETS; own++)
      await shopper.post('/tickets', { topic: 'other', text: 'Hello' });
  }
  assert.equal((await shop.staff.get('/staff/waiting')).tickets.open, MAX_COUNTED);
});

test('every staff write is logged once, even when sent twice, and is worded in both languages', async () => {
  const records = await newRecords();
  const { shopper, product, placed, delivered, request, withdrawal, ticket, application } = records;
  const campaign = await shop.staff.post('/staff/campaigns', CAMPAIGN);
  const category = await shop.addCategory({ nameEn: 'Lanterns' });
  const action = await failingCapture(records);
  const whose = { shopperName: null, shopperPhone: shopper.user.phone };
  const called = (name) => ({ name, nameAr: null });
  const grants = `shoppers/${shopper.user.id}/grants`;
  const csv = 'sku,category,title_en,price_aed\nL-1,Lamps,Lantern,20\n';

  const lamp = await shop.addProduct('40.00');
  const other = await shop.signUp();
  const others = { shopperName: null, shopperPhone: other.user.phone };
  const account = `shoppers/${other.user.id}`;
  const newPhone = shop.newPhone();
  const unshipped = await buy(other, [[lamp, 2]]);
  const shipped = await advance(
    shop.staff,
    'orders',
    await buy(other, [[lamp]]),
    'paid',
    'shipped',
  );
  const received = await receive(shop, other, [[lamp]]);
  const review = await other.post('/reviews', {
    orderId: received.id,
    productId: lamp.id,
    rating: 1,
  });
  const unit = { items: [{ productId: lamp.id, qty: 1 }], reason: 'Broken' };
  const owed = await declinedRefund(other, lamp);
  const terms = await shop.staff.post('/staff/terms', { startsAt: '2100-01-01T00:00' });
  const synonyms = await shop.staff.post('/staff/synonyms', { words: ['fanous', 'lantern'] });
  const picture = { imageId: await uploadPhoto(shop, shop.staff), fileName: 'lamp.jpg' };

  // By action: the path under /staff/, the body, and the subject that the log then gives.
  const writes = {
    order_status: [
      `orders/${placed.id}/status`,
      { status: 'paid' },
      { ...whose, number: placed.number },
    ],
    return_status: [
      `returns/${request.id}/status`,
      { status: 'approved' },
      { ...whose, number: delivered.number },
    ],
    withdrawal_status: [
      `withdrawals/${withdrawal.id}/status`,
      { status: 'approved' },
      { ...whose, amountAed: '60.00' },
    ],
    application_status: [
      `seller-applications/${application.id}/status`,
      { status: 'accepted' },
      { ...whose, name: application.company },
    ],
    ticket_answer: [
      `tickets/${ticket.id}/messages`,
      { text: 'Hello' },
      { ...whose, number: ticket.number },
    ],
    ticket_status: [
      `tickets/${ticket.id}/status`,
      { status: 'closed' },
      { ...whose, number: ticket.number },
    ],
    card_action_retried: [`card-actions/${action.id}/retry`, undefined, whose],
    card_refund_paid: [`card-actions/${owed.id}/payout`, { paidBy: 'wallet' }, others],
    order_tracking: [
      `orders/${shipped.id}/tracking`,
      { courier: 'Saqr' },
      { ...others, number: shipped.number },
    ],
    order_reduced: [
      `orders/${unshipped.id}/unsupplied`,
      unit,
      { ...others, number: unshipped.number },
    ],
    order_return_started: [
      `orders/${received.id}/returns`,
      unit,
      { ...others, number: received.number },
    ],
    review_status: [`reviews/${review.id}/status`, { status: 'hidden' }, others],
    points_granted: [`${account}/grants`, { points: 10, reason: 'Late parcel' }, others],
    shopper_suspended: [`${account}/suspension`, { reason: 'Many accounts' }, others],
    shopper_restored: [`${account}/suspension`, undefined, others],
    shopper_cash_turned_on: [`${account}/cash`, {}, others],
    shopper_phone_moved: [
      `${account}/phone`,
      { phone: newPhone, reason: 'Lost' },
      { ...others, shopperPhone: newPhone },
    ],
    terms_withdrawn: [`terms/${terms.id}/withdraw`, undefined, {}],
    terms_published: ['terms', { bonuses: { follow: 150 } }, {}],
    synonyms_added: ['synonyms', { words: ['dallah', 'coffee pot'] }, {}],
    synonyms_changed: [`synonyms/${synonyms.id}`, { words: ['fanous', 'lamp'] }, {}],
    synonyms_removed: [`synonyms/${synonyms.id}`, undefined, {}],
    product_picture_added: [`products/${lamp.id}/pictures`, picture, called('Kettle')],
    page_changed: ['pages/terms', { textEn: 'Be fair.' }, {}],
    grant_reversed: [`${grants}/${records.grant.id}/reverse`, { reason: 'A slip' }, whose],
    campaign_created: ['campaigns', CAMPAIGN, called('Eid')],
    campaign_changed: [
      `campaigns/${campaign.id}`,
      { ...CAMPAIGN, name: 'Eid week' },
      called('Eid week'),
    ],
    campaign_ended: [`campaigns/${campaign.id}/end`, undefined, called('Eid week')],
    category_created: ['categories', { nameEn: 'Rugs' }, called('Rugs')],
    category_changed: [`categories/${category.id}`, { nameEn: 'Lamps' }, called('Lamps')],
    product_created: [
      'products',
      { categoryId: category.id, titleEn: 'Lamp', priceAed: 9, stock: 1 },
      called('Lamp'),
    ],
    product_changed: [`products/${product.id}`, { priceAed: '41' }, called('Kettle')],
    products_imported: ['products/import', csv, {}],
    settings_changed: ['settings', { deliveryFeeAed: '12' }, {}],
  };

  const { app, routes } = await routeTable(shop);
  await app.close();
  const staffWrites = routes.filter(
    ({ method, url, config }) => url.startsWith('/staff/') && method !== 'GET' && !config?.readOnly,
  );
  const actions = Object.keys(writes).sort();
  assert.deepEqual(staffWrites.map(({ config }) => config.logAs).sort(), actions);
  for (const locale of LOCALES) {
    assert.deepEqual(Object.keys(wordingIn(locale).staff.log.actions).sort(), actions);
  }

  for (const [logAs, [path, body, subject]] of Object.entries(writes)) {
    const { method } = staffWrites.find(({ config }) => config.logAs === logAs);
    const send = async () =>
      body === csv
        ? (await sendFile(shop, shop.staff, `/staff/${path}`, csv, { 'idempotency-key': logAs }))
            .statusCode
        : (await shop.staff.send(method, `/staff/${path}`, body, logAs)).status;
    const [last] = await readLog();
    assert.deepEqual([await send(), await send()], [200, 200], logAs);
    assert.deepEqual(
      (await loggedSince(last)).map((entry) => [
        entry.action,
        entry.staffPhone,
        entry.createdAt,
        entry.subject,
      ]),
      [[logAs, shop.staff.user.phone, shop.clock.now().toISOString(), subject]],
    );
  }
});

test('the log keeps an action, and nothing of the shopper, once the account is deleted', async () => {
  const shopper = await shop.signUp();
  await shop.staff.post(`/staff/shoppers/${shopper.user.id}/grants`, {
    points: 5,
    reason: 'Thanks',
  });
  await shopper.delete('/me');
  const [{ action, subject }] = await readLog();
  assert.deepEqual(
    [action, subject],
    ['points_granted', { shopperName: null, shopperPhone: null }],
  );
});

test('two staff acting at once on one record get one effect and a 409', onServerOnly, async () => {
  const phone = shop.newPhone();
  await setStaffRole(shop, phone, true);
  const colleague = await shop.signUp({ phone });
  const { shopper, product, placed, request, withdrawal, ticket, application, grant } =
    await newRecords();
  const campaign = await shop.staff.post('/staff/campaigns', CAMPAIGN);
  const before = await shopper.get('/rewards');
  const stock = async () => (await shop.staff.get(`/staff/products/${product.id}`)).stock;
  const stockBefore = await stock();

  for (const [path, body, rivalBody = body] of [
    [`orders/${placed.id}/status`, { status: 'cancelled' }],
    [`withdrawals/${withdrawal.id}/status`, { status: 'rejected' }],
    [`returns/${request.id}/status`, { status: 'approved' }],
    [`returns/${request.id}/status`, { status: 'refunded' }],
    [
      `seller-applications/${application.id}/status`,
      { status: 'accepted' },
      { status: 'declined' },
    ],
    [`tickets/${ticket.id}/status`, { status: 'closed' }],
    [`campaigns/${campaign.id}/end`],
    [`shoppers/${shopper.user.id}/grants/${grant.id}/reverse`, { reason: 'A slip' }],
  ]) {
    const [last] = await readLog();
    const replies = await Promise.all([
      shop.staff.send('POST', `/staff/${path}`, body),
      colleague.send('POST', `/staff/${path}`, rivalBody),
    ]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409], path);
    const winner = replies[0].status === 200 ? shop.staff : colleague;
    assert.deepEqual(
      (await loggedSince(last)).map(({ staffId }) => staffId),
      [winner.user.id],
      path,
    );
  }

  assert.equal(await stock(), stockBefore + 1 + 2);
  const { clearedPoints } = await shopper.get('/rewards');
  assert.equal(clearedPoints, before.clearedPoints + withdrawal.points - grant.points);
});
