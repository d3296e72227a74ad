import { orderPoints } from '../../rules/points.js';
import { keptEarning } from '../../rules/returns.js';
import { firstRows } from '../db/paging.js';

/**
 * Of a shopper's `limit` newest orders, those that were neither cancelled nor returned whole.
 * The limit keeps a long history as quick to read as a short one.
 */
export async function keptOrders(db, userId, limit) {
  const orders = await firstRows(db.selectFrom('orders'), { limit: limit + 1 }, { userId })
    .selectAll()
    .execute();
  const isKept = ({ status }) => status !== 'cancelled' && status !== 'returned';
  return { orders: orders.slice(0, limit).filter(isKept), hasOlder: orders.length > limit };
}

/** What the units kept of an order earned, or would have with another `tierMultiplier`. */
export function pointsKept(order, tierMultiplier = order.tierMultiplier) {
  const refundedQtys = order.items.map(({ refundedQty }) => refundedQty);
  return orderPoints({ ...keptEarning(order, refundedQtys), tierMultiplier });
}

export const totalOf = (points) => points.reduce((total, next) => total + next, 0);
