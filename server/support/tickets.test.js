import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../db/helpers.js';
import { PAGE_SIZE } from '../db/paging.js';
import { advance, buy } from '../demo/driver.js';
import { useTestShop } from '../testing/shop.js';
import { uploadPhoto } from '../testing/uploads.js';
import { MAX_MESSAGES, MAX_WAITING_TICKETS } from './tickets.js';

const shop = useTestShop();

const ask = (shopper, fields, key) =>
  shopper.post('/tickets', { topic: 'delivery', text: 'Where is it?', ...fields }, key);
const write = (shopper, ticket, text) => shopper.post(`/tickets/${ticket.id}/messages`, { text });
const answer = (ticket, text = 'On its way.', key) =>
  shop.staff.post(`/staff/tickets/${ticket.id}/messages`, { text }, key);

const photoOf = (client) => uploadPhoto(shop, client);

test('a thread goes from open to answered and back, and ends when staff close it', async () => {
  const shopper = await shop.signUp();
  const order = await buy(shopper, [[await shop.addProduct('80.00')]]);
  const photoId = await photoOf(shopper);
  const ticket = await ask(shopper, { orderId: order.id, photoId });
  assert.deepEqual([ticket.status, ticket.orderNumber], ['open', order.number]);

  assert.equal((await answer(ticket)).status, 'answered');
  assert.equal((await write(shopper, ticket, ' شكراً ')).status, 'open');
  await advance(shop.staff, 'tickets', ticket, 'closed');
  await assert.rejects(write(shopper, ticket, 'More'), { status: 409, code: 'ticket_closed' });
  await assert.rejects(answer(ticket), { code: 'ticket_closed' });

  const { messages, preview } = await shopper.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    messages.map((message) => [message.fromStaff, message.text, message.photoId]),
    [
      [false, 'Where is it?', photoId],
      [true, 'On its way.', null],
      [false, 'شكراً', null],
    ],
  );
  assert.equal(preview, 'شكراً');
  const facts = { ticketId: ticket.id, ticketNumber: ticket.number };
  const [closed, answered] = (await shopper.get('/notifications')).items;
  assert.deepEqual([closed.code, closed.facts], ['ticket_closed', facts]);
  assert.deepEqual([answered.code, answered.facts], ['ticket_answered', facts]);
});

test('staff can open a closed ticket again, but not call one answered without a message', async () => {
  const ticket = await ask(await shop.signUp());
  await assert.rejects(advance(shop.staff, 'tickets', ticket, 'answered'), {
    code: 'status_changed',
  });
  assert.equal((await advance(shop.staff, 'tickets', ticket, 'closed', 'open')).status, 'open');
});

test("someone else's ticket, order and photo are out of reach", async () => {
  const [owner, other] = [await shop.signUp(), await shop.signUp()];
  const order = await buy(owner, [[await shop.addProduct('80.00')]]);
  const ticket = await ask(owner);
  await assert.rejects(other.get(`/tickets/${ticket.id}`), { status: 404 });
  await assert.rejects(write(other, ticket, 'Hello'), { status: 404 });
  await assert.rejects(ask(other, { orderId: order.id }), { status: 404 });
  await assert.rejects(ask(other, { photoId: await photoOf(owner) }), { code: 'photo_unknown' });
  assert.deepEqual((await other.get('/tickets')).items, []);
});

test("a photo in staff's answer is shown to that shopper alone", async () => {
  const [owner, other] = [await shop.signUp(), await shop.signUp()];
  const { id } = await ask(owner);
  const photoId = await photoOf(shop.staff);
  await shop.staff.post(`/staff/tickets/${id}/messages`, { text: 'The label', photoId });
  const statusFor = async ({ token }) => {
    const headers = { authorization: `Bearer ${token}` };
    return (await shop.app.inject({ url: `/media/${photoId}`, headers })).statusCode;
  };
  assert.deepEqual([await statusFor(owner), await statusFor(other)], [200, 404]);
});

test('staff do not handle their own tickets', async () => {
  const ticket = await ask(shop.staff);
  await assert.rejects(answer(ticket), { code: 'own_account' });
  await assert.rejects(advance(shop.staff, 'tickets', ticket, 'closed'), { code: 'own_account' });
});

test('a ticket or an answer sent twice with one key is stored once', async () => {
  const shopper = await shop.signUp();
  const [ticket, again] = await Promise.all([ask(shopper, {}, 'k'), ask(shopper, {}, 'k')]);
  assert.equal(again.id, ticket.id);
  await answer(ticket, 'Soon.', 'k');
  assert.equal((await answer(ticket, 'Soon.', 'k')).messages.length, 2);
});

test('tickets that wait for an answer are limited, even when opened at once', async () => {
  const shopper = await shop.signUp();
  const tries = await Promise.allSettled(
    Array.from({ length: MAX_WAITING_TICKETS + 2 }, () => ask(shopper)),
  );
  const refusals = tries.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(refusals, ['too_many_tickets', 'too_many_tickets']);
  await answer(tries.find(({ value }) => value).value);
  assert.equal((await ask(shopper)).status, 'open');
});

test('a thread and a message have a longest length', async () => {
  const shopper = await shop.signUp();
  const ticket = await ask(shopper);
  await assert.rejects(write(shopper, ticket, 'x'.repeat(2001)), { code: 'too_long' });
  await assert.rejects(write(shopper, ticket, ' \u200f '), { code: 'required' });
  const { userId, id: ticketId, createdAt } = ticket;
  const filler = () => ({ userId, ticketId, id: newId(), fromStaff: false, text: 'x', createdAt });
  await shop.db
    .insertInto('ticketMessages')
    .values(Array.from({ length: MAX_MESSAGES - 2 }, filler))
    .execute();
  assert.equal((await write(shopper, ticket, 'Last')).messages.length, MAX_MESSAGES);
  await assert.rejects(write(shopper, ticket, 'More'), { code: 'ticket_full' });
});

test('lists are paged with the latest conversation first, and the queue is by status', async () => {
  const shopper = await shop.signUp();
  const tickets = [];
  while (tickets.length <= PAGE_SIZE) tickets.push(await answer(await ask(shopper)));
  await write(shopper, tickets[0], 'Still waiting');

  const first = await shopper.get('/tickets');
  const second = await shopper.get(`/tickets?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    [tickets[0], ...tickets.slice(1).reverse()].map(({ id }) => id),
  );
  const { items: waiting } = await shop.staff.get('/staff/tickets?status=open');
  assert.deepEqual([waiting[0].id, waiting[0].shopperPhone], [tickets[0].id, shopper.user.phone]);
  assert.ok(waiting.every(({ status }) => status === 'open'));
});

test('a deleted account leaves no word of its tickets', async () => {
  const shopper = await shop.signUp();
  const ticket = await ask(shopper, { text: 'I live at Villa Secret' }, 'mine');
  await answer(ticket, 'We found Villa Secret', 'theirs');
  await shopper.delete('/me');
  await assert.rejects(shop.staff.get(`/staff/tickets/${ticket.id}`), { status: 404 });
  for (const table of ['tickets', 'ticketMessages', 'staffActions', 'idempotencyKeys']) {
    const rows = await shop.db.selectFrom(table).selectAll().execute();
    assert.doesNotMatch(JSON.stringify(rows), /Villa Secret/, table);
  }
});

test('a photo alone is a message, and an empty message is not', async () => {
  const shopper = await shop.signUp();
  const photoId = await photoOf(shopper);
  const ticket = await ask(shopper, { text: undefined, photoId });
  assert.deepEqual([ticket.preview, ticket.messages[0].photoId], ['', photoId]);
  await assert.rejects(ask(shopper, { text: '' }), { code: 'required' });
});

test('closing an older ticket keeps the days of the list in order', async () => {
  const shopper = await shop.signUp();
  const older = await ask(shopper);
  shop.clock.advanceDays(1);
  const newer = await ask(shopper);
  shop.clock.advanceDays(1);
  await advance(shop.staff, 'tickets', older, 'closed');
  assert.deepEqual(
    (await shopper.get('/tickets')).items.map(({ lastMessageAt }) => lastMessageAt),
    [newer.createdAt, older.createdAt],
  );
});

test("a message's stored reply holds none of the thread, and its repeat still gets all of it", async () => {
  const shopper = await shop.signUp();
  const { id, userId } = await ask(shopper, { text: 'Long story' }, 'first');
  const send = () => shopper.post(`/tickets/${id}/messages`, { text: 'Longer story' }, 'second');
  assert.deepEqual(await send(), await send());
  const keys = shop.db.selectFrom('idempotencyKeys').select('reply').where('userId', '=', userId);
  const replies = await keys.execute();
  assert.equal(replies.length, 2);
  assert.doesNotMatch(JSON.stringify(replies), /story/);
});
