import { asAed, check } from './check.js';

const total = (condition) => `sum(amount_aed) filter (where ${condition})`;

// An action that the acquirer has yet to hear of counts: it is owed, and the job will send it.
const PAYMENTS = `(
  select payment.*, actions.* from card_payments payment left join (
    select payment_id,
      ${total(`kind = 'capture' and status in ('pending', 'done')`)} as captured,
      ${total(`kind = 'release'`)} as released,
      ${total(`kind = 'refund'`)} as refunded,
      ${total(`status = 'deducted'`)} as deducted,
      ${total(`kind = 'refund' and status in ('pending', 'done', 'declined')`)} as sent_back,
      ${total(`status = 'waiting'`)} as waiting,
      bool_or(kind = 'capture' and status = 'done') as is_confirmed
    from card_actions group by payment_id
  ) actions on payment_id = payment.id)`;

const payments = check({
  record: `'payment ' || payment.id`,
  member: 'payment.user_id',
  from: `${PAYMENTS} payment left join orders on orders.id = payment.order_id`,
  figures: {
    status: [
      'payment.status',
      `case when orders.id is null then nullif(nullif(nullif(payment.status, 'taken'), 'captured'), 'failed')
        when orders.payment_ref <> payment.id then 'failed'
        when payment.status = 'failed' and deducted = amount_aed then 'failed'
        when is_confirmed or orders.status in ('shipped', 'delivered', 'returned') then 'captured'
        when payment.status = 'failed' then 'failed'
        when orders.status = 'cancelled' then 'released' else 'taken' end`,
    ],
    captured: [
      asAed('captured'),
      asAed(`case when orders.status <> 'placed' and payment.status in ('taken', 'captured')
        then amount_aed - coalesce(deducted, 0) end`),
    ],
    released: [
      asAed('released'),
      asAed(`case when payment.status in ('released', 'failed') then amount_aed end`),
    ],
    'sent back': [asAed('sent_back'), asAed(`case when is_confirmed then sent_back end`)],
    'waiting for the capture': [
      asAed('waiting'),
      asAed(`case when payment.status = 'taken' then waiting end`),
    ],
  },
});

// What was deducted from a failed payment is missing from the one that took its place.
const cardOrders = check({
  record: `'payment of order ' || orders.seq`,
  member: 'orders.user_id',
  from: `(select * from orders where pay_method = 'card') orders
    left join card_payments payment
      on (payment.user_id, payment.id, payment.order_id) = (orders.user_id, payment_ref, orders.id)
    left join (
      select order_id, sum(refunded) as refunded,
        sum(deducted) filter (where payment.id <> payment_ref) as deducted_earlier
      from ${PAYMENTS} payment join orders on orders.id = order_id group by order_id
    ) cards on cards.order_id = orders.id
    left join (
      select order_id, sum(case when uncollected then to_payment_aed else payout_aed end) as paid_back
      from return_requests group by order_id
    ) refunds on refunds.order_id = orders.id`,
  figures: {
    amount: ['payment.amount_aed', 'total - coalesce(deducted_earlier, 0)'],
    refunded: [
      asAed('refunded'),
      asAed(
        `case when orders.status = 'cancelled' and payment.status = 'captured' then total else paid_back end`,
      ),
    ],
  },
});

export const cardChecks = [payments, cardOrders];
