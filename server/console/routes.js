import { z } from 'zod';
import { count, facts, listOf, pageQuery, time } from '../http/schemas.js';
import { listStaffActions } from './log.js';
import { MAX_COUNTED, QUEUE_NAMES, countWaiting } from './waiting.js';

const staffAction = z.object({
  id: z.string(),
  staffId: z.string(),
  staffName: z.string().nullable(),
  staffPhone: z.string().nullable(),
  action: z.string().describe('A code, worded by the app'),
  targetId: z.string().nullable(),
  subject: facts.describe('The number, name or shopper of the target, as they are now'),
  detail: facts,
  createdAt: time,
});

const waiting = z.object(
  Object.fromEntries(QUEUE_NAMES.map((queue) => [queue, z.record(z.string(), count)])),
);

export function consoleRoutes(app, { db }) {
  app.get(
    '/staff/log',
    {
      schema: {
        summary: 'Who did what, and when',
        querystring: pageQuery,
        response: { 200: listOf(staffAction) },
      },
    },
    ({ query }) => listStaffActions(db, query),
  );

  app.get(
    '/staff/waiting',
    {
      schema: {
        summary: `What waits in each queue, by status. A count stops at ${MAX_COUNTED}`,
        response: { 200: waiting },
      },
    },
    () => countWaiting(db),
  );
}
