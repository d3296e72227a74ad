// Each table maps a status to those that may follow it.

const PREPAID_ORDER_STEPS = {
  placed: ['paid', 'cancelled'],
  paid: ['shipped', 'cancelled'],
  shipped: ['delivered', 'cancelled'],
};
const CASH_ORDER_STEPS = { placed: ['shipped', 'cancelled'], shipped: ['delivered', 'cancelled'] };

export const orderSteps = (payMethod) =>
  payMethod === 'cod' ? CASH_ORDER_STEPS : PREPAID_ORDER_STEPS;

/** The statuses that an order passes through when all goes well. */
export const orderPath = (payMethod) => [...Object.keys(orderSteps(payMethod)), 'delivered'];

/** Staff can cancel until delivery. The shopper can until it is confirmed, or if its card is declined. */
export const shopperMayCancel = ({ status, cardState }) =>
  status === 'placed' || (status === 'paid' && cardState === 'declined');

export const UNSHIPPED_STATUSES = ['placed', 'paid'];

/** The reasons that staff can give for cancelling an order. The first is the usual one. */
export const cancelReasons = (status) =>
  UNSHIPPED_STATUSES.includes(status)
    ? ['other', 'unavailable', 'unpaid', 'shopper']
    : ['refused', 'undeliverable', 'other'];

export const RETURN_STEPS = {
  requested: ['approved', 'rejected'],
  approved: ['refunded', 'rejected'],
};
export const REVIEW_STEPS = {
  reported: ['hidden', 'shown'],
  hidden: ['shown'],
  shown: ['hidden'],
};
export const WITHDRAWAL_STEPS = {
  requested: ['approved', 'rejected'],
  approved: ['paid', 'rejected'],
};
export const APPLICATION_STEPS = {
  new: ['reviewing', 'accepted', 'declined'],
  reviewing: ['accepted', 'declined'],
};
// What staff can do by hand. Messages move a ticket between open and answered.
export const TICKET_STEPS = { open: ['closed'], answered: ['closed'], closed: ['open'] };

export const nextStatuses = (steps, status) => steps[status] ?? [];

/** The statuses in which a record still waits on somebody. */
export const openStatuses = (steps) => Object.keys(steps);

const allStatuses = (steps) => [
  ...new Set([...openStatuses(steps), ...Object.values(steps).flat()]),
];

export const OPEN_ORDER_STATUSES = openStatuses(PREPAID_ORDER_STEPS);
export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'delivered', 'cancelled', 'returned'];
export const CANCEL_REASONS = [...new Set(OPEN_ORDER_STATUSES.flatMap(cancelReasons))];
export const RETURN_STATUSES = allStatuses(RETURN_STEPS);
export const REVIEW_STATUSES = allStatuses(REVIEW_STEPS);
export const WITHDRAWAL_STATUSES = allStatuses(WITHDRAWAL_STEPS);
export const APPLICATION_STATUSES = allStatuses(APPLICATION_STEPS);
export const TICKET_STATUSES = allStatuses(TICKET_STEPS);

/** The statuses in which the records of each of the console's queues wait on staff. */
export const WAITING_STATUSES = {
  orders: OPEN_ORDER_STATUSES,
  returns: openStatuses(RETURN_STEPS),
  withdrawals: openStatuses(WITHDRAWAL_STEPS),
  reviews: ['reported'],
  tickets: ['open'],
  applications: openStatuses(APPLICATION_STEPS),
};
