import { insertRows, literal, newId } from '../db/helpers.js';

/** Stores `messages` of {userId, code, facts, createdAt, orderId?, entryId?}. The app words them. */
export const notify = (trx, messages) =>
  insertRows(
    trx,
    'notifications',
    messages.map((message) => ({ id: newId(), ...message })),
  );

/** Narrows to the unread ones, in the form that their partial index needs. */
export const unread = (query) => query.where('isRead', '=', literal(false));

/** The update that marks a shopper's notifications as read, for the caller to narrow and run. */
export const markRead = (db, userId) =>
  unread(db.updateTable('notifications').set({ isRead: true })).where('userId', '=', userId);

export const eraseNotifications = (trx, userId) =>
  trx.deleteFrom('notifications').where('userId', '=', userId).execute();
