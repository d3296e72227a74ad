import { comingPromotions } from '../../rules/standing.js';
import { dubaiDay } from '../../rules/time.js';
import { pendingEntries } from '../rewards/members.js';
import { totalOf } from './kept-orders.js';

/** Pending points in the order in which they clear; those waiting for delivery come last. */
export const pendingInOrder = async (db, { userId, pendingPoints }) =>
  pendingPoints === 0
    ? []
    : pendingEntries(db)
        .select(['points', 'clearsAt', 'orderId'])
        .where('userId', '=', userId)
        .orderBy('clearsAt')
        .orderBy('seq')
        .execute();

// An order that reached a milestone has two entries, and is still one order.
const together = (entries) => ({
  points: totalOf(entries.map(({ points }) => points)),
  orders: new Set(entries.map(({ orderId }) => orderId)).size,
});

/** Pending points by the Dubai day on which they clear, and each tier that they reach. */
export async function clearingSchedule(db, member) {
  const pending = await pendingInOrder(db, member);
  const days = new Map();
  for (const entry of pending.filter(({ clearsAt }) => clearsAt)) {
    const day = dubaiDay(entry.clearsAt);
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(entry);
  }
  return {
    clearing: [...days.values()].map((day) => ({
      ...together(day),
      clearsAt: day.at(-1).clearsAt,
    })),
    awaitingDelivery: together(pending.filter(({ clearsAt }) => !clearsAt)),
    promotions: comingPromotions(member, pending),
  };
}
