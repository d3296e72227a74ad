import { ORDER_GAINS, orderGains } from '../../rules/gains.js';
import { aed, isPositive, sum } from '../../rules/money.js';
import { pointsToAed } from '../../rules/points.js';
import { readMember } from '../rewards/members.js';
import { keptOrders } from './kept-orders.js';

const ORDERS_COUNTED = 200;

/** What membership has given a shopper, net of returns, with the orders that make up each figure. */
export async function describeGains(services, userId) {
  const { lifetimePoints, pendingPoints } = await readMember(services, userId);
  const { orders, hasOlder } = await keptOrders(services.db, userId, ORDERS_COUNTED);
  const parts = orders
    .map((order) => ({ ...order, number: order.seq, ...orderGains(order) }))
    .filter((part) => ORDER_GAINS.some((gain) => isPositive(part[gain])));
  const totals = Object.fromEntries(
    ORDER_GAINS.map((gain) => [gain, aed(sum(parts.map((part) => part[gain])))]),
  );
  const pointsAed = pointsToAed(lifetimePoints);
  return {
    ...totals,
    pointsAed,
    totalAed: aed(sum([totals.welcomeDiscountAed, totals.freeDeliveryAed, pointsAed])),
    pendingPoints,
    orders: parts,
    limitedToOrders: hasOlder ? ORDERS_COUNTED : null,
  };
}
