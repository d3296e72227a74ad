import { z } from 'zod';
import { oneOf } from '../../rules/forms/fields.js';
import { TICKET_TOPICS, messageForm, ticketForm } from '../../rules/forms/support.js';
import { TICKET_STATUSES } from '../../rules/statuses.js';
import { pageOf } from '../db/paging.js';
import { count, idParams, listOf, pageQuery, time } from '../http/schemas.js';
import { commitAsMember } from '../rewards/members.js';
import { contact, queueQuery } from '../staff/schemas.js';
import {
  MAX_MESSAGES,
  MAX_WAITING_TICKETS,
  allTickets,
  answerTicket,
  moveTicket,
  openTicket,
  readTicket,
  writeToStaff,
} from './tickets.js';

const ticket = z.object({
  id: z.string(),
  number: count,
  userId: z.string(),
  orderId: z.string().nullable(),
  orderNumber: count.nullable(),
  topic: z.enum(TICKET_TOPICS),
  status: z.enum(TICKET_STATUSES),
  preview: z.string().describe('The start of the latest message; empty for a photo alone'),
  lastMessageAt: time.describe('Lists are in this order'),
  createdAt: time,
  updatedAt: time,
});

const message = z.object({
  id: z.string(),
  ticketId: z.string(),
  fromStaff: z.boolean(),
  text: z.string(),
  photoId: z.string().nullable(),
  createdAt: time,
});

const thread = ticket.extend({
  messages: z.array(message).describe(`Oldest first; at most ${MAX_MESSAGES}`),
});

const listTickets = (db, within, page) => pageOf(allTickets(db), page, within, 'tickets');

export function ticketRoutes(app, { db, clock }) {
  const response = { 200: thread };

  const change = (apply) => async (request) => {
    const { id } = await commitAsMember(request, clock, (trx, member) =>
      apply(trx, member, request),
    );
    return readTicket(db, id);
  };

  app.get(
    '/tickets',
    { schema: { querystring: pageQuery, response: { 200: listOf(ticket) } } },
    ({ user, query }) => listTickets(db, { userId: user.id }, query),
  );

  app.post(
    '/tickets',
    {
      schema: {
        summary: `Opens a ticket. At most ${MAX_WAITING_TICKETS} can wait for an answer`,
        body: ticketForm,
        response,
      },
    },
    change((trx, member, { body }) => openTicket(trx, member, body)),
  );

  app.get('/tickets/:id', { schema: { params: idParams, response } }, ({ user, params }) =>
    readTicket(db, params.id, user.id),
  );

  app.post(
    '/tickets/:id/messages',
    { schema: { params: idParams, body: messageForm, response } },
    change((trx, member, { params, body }) => writeToStaff(trx, member, params.id, body)),
  );
}

export function staffTicketRoutes(app, { db, clock }) {
  const response = { 200: thread.extend(contact) };

  const change = (apply) => async (request) => {
    const { user, params, body } = request;
    await request.commit(
      (trx) => apply(trx, clock, user, params.id, body),
      ({ ticketNumber, status }) => ({ ticketNumber, status }),
    );
    return readTicket(db, params.id);
  };

  app.get(
    '/staff/tickets',
    {
      schema: {
        querystring: queueQuery(TICKET_STATUSES),
        response: { 200: listOf(ticket.extend(contact)) },
      },
    },
    ({ query }) => listTickets(db, { status: query.status }, query),
  );

  app.get('/staff/tickets/:id', { schema: { params: idParams, response } }, ({ params }) =>
    readTicket(db, params.id),
  );

  app.post(
    '/staff/tickets/:id/messages',
    {
      config: { logAs: 'ticket_answer' },
      schema: { params: idParams, body: messageForm, response },
    },
    change(answerTicket),
  );

  app.post(
    '/staff/tickets/:id/status',
    {
      config: { logAs: 'ticket_status' },
      schema: {
        summary: 'Closes a ticket, or opens a closed one again',
        params: idParams,
        body: z.object({ status: oneOf(TICKET_STATUSES) }),
        response,
      },
    },
    change(moveTicket),
  );
}
