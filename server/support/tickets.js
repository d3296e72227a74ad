// Every change to a ticket is made under its shopper's lock. It returns {id, ticketNumber, status},
// so that neither a stored reply nor the staff log holds the thread.
import { sql } from 'kysely';
import { TICKET_STEPS } from '../../rules/statuses.js';
import { literal, newId, whereGiven } from '../db/helpers.js';
import { requireSomeoneElse } from '../http/access.js';
import { againstRule, conflict, found, requireStep } from '../http/errors.js';
import { attachPhotos } from '../media/photos.js';
import { notify } from '../notifications/notify.js';
import { readOrder } from '../orders/store.js';
import { lockMember } from '../rewards/members.js';
import { withContact } from '../staff/schemas.js';

export const MAX_WAITING_TICKETS = 10;
export const MAX_MESSAGES = 200;
const PREVIEW_LENGTH = 140;

export const allTickets = (db) =>
  withContact(db, 'tickets')
    .leftJoin('orders', 'orders.id', 'tickets.orderId')
    .select('orders.seq as orderNumber')
    .select(
      db
        .selectFrom('ticketMessages')
        .select('ticketMessages.createdAt')
        .whereRef('ticketId', '=', 'tickets.id')
        .orderBy('ticketMessages.seq', 'desc')
        .limit(1)
        .as('lastMessageAt'),
    );

/** A ticket with its thread, oldest message first. With `userId`, someone else's is missing. */
export async function readTicket(db, id, userId) {
  const matching = whereGiven(allTickets(db), { 'tickets.id': id, 'tickets.userId': userId });
  const ticket = found(await matching.executeTakeFirst(), 'ticket');
  const messages = await db
    .selectFrom('ticketMessages')
    .selectAll()
    .where('ticketId', '=', id)
    .orderBy('seq')
    .execute();
  return { ...ticket, messages };
}

const updateTicket = (trx, id, changes) =>
  trx
    .updateTable('tickets')
    .set(changes)
    .where('id', '=', id)
    .returning(['id', 'number as ticketNumber', 'status'])
    .executeTakeFirst();

async function addMessage(trx, { userId, now }, ticket, message, staff) {
  const { photoId } = message;
  const text = message.text ?? '';
  const fromStaff = Boolean(staff);
  if (ticket.status === 'closed') throw conflict('ticket_closed', 'This ticket is closed.');
  if (ticket.messages.length >= MAX_MESSAGES)
    throw againstRule('ticket_full', `A ticket holds at most ${MAX_MESSAGES} messages.`);
  if (photoId) await attachPhotos(trx, staff?.id ?? userId, [photoId], { shownTo: userId });
  await trx
    .insertInto('ticketMessages')
    .values({ userId, ticketId: ticket.id, id: newId(), fromStaff, text, photoId, createdAt: now })
    .execute();
  return updateTicket(trx, ticket.id, {
    status: fromStaff ? 'answered' : 'open',
    preview: [...text].slice(0, PREVIEW_LENGTH).join(''),
    seq: sql`default`,
    updatedAt: now,
  });
}

export async function openTicket(trx, member, { topic, orderId, ...message }) {
  const { userId, now } = member;
  if (orderId) await readOrder(trx, orderId, userId);
  const waiting = await whereGiven(trx.selectFrom('tickets'), { userId, status: literal('open') })
    .select('id')
    .execute();
  if (waiting.length >= MAX_WAITING_TICKETS) {
    throw againstRule(
      'too_many_tickets',
      `At most ${MAX_WAITING_TICKETS} tickets can wait for an answer.`,
    );
  }
  const ticket = { userId, id: newId(), orderId, topic, status: 'open', preview: '' };
  await trx
    .insertInto('tickets')
    .values({ ...ticket, createdAt: now, updatedAt: now })
    .execute();
  return addMessage(trx, member, { ...ticket, messages: [] }, message);
}

export const writeToStaff = async (trx, member, id, message) =>
  addMessage(trx, member, await readTicket(trx, id, member.userId), message);

/** Runs a staff member's `change` on someone else's ticket, and tells its shopper. */
async function handleTicket(trx, clock, staff, id, change) {
  const { userId } = await readTicket(trx, id);
  requireSomeoneElse(staff, userId);
  const member = await lockMember(trx, clock, userId);
  const ticket = await change(member, await readTicket(trx, id));
  const facts = { ticketId: id, ticketNumber: ticket.ticketNumber };
  await notify(trx, [{ userId, code: `ticket_${ticket.status}`, facts, createdAt: member.now }]);
  return ticket;
}

export const answerTicket = (trx, clock, staff, id, message) =>
  handleTicket(trx, clock, staff, id, (member, ticket) =>
    addMessage(trx, member, ticket, message, staff),
  );

export const moveTicket = (trx, clock, staff, id, { status }) =>
  handleTicket(trx, clock, staff, id, ({ now }, ticket) => {
    requireStep(TICKET_STEPS, ticket.status, status);
    return updateTicket(trx, id, { status, updatedAt: now });
  });

export const eraseTickets = (trx, userId) =>
  trx.deleteFrom('tickets').where('userId', '=', userId).execute();
