import { insertRows, newId } from '../db/helpers.js';

/** Stores `messages` of {userId, code, facts, createdAt, orderId?, entryId?}. The app words them. */
export const notify = (trx, messages) =>
  insertRows(
    trx,
    'notifications',
    messages.map((message) => ({ id: newId(), ...message })),
  );

export const eraseNotifications = (trx, userId) =>
  trx.deleteFrom('notifications').where('userId', '=', userId).execute();
