import { asAed, check } from './check.js';

const total = (kind) => `sum(amount_aed) filter (where kind = '${kind}' and status <> 'dropped')`;

// An action that the acquirer has yet to hear of counts: it is owed, and the job will send it.
const payments = check({
  record: `coalesce('payment ' || payment.id, 'payment of order ' || orders.seq)`,
  member: 'coalesce(payment.user_id, orders.user_id)',
  from: `card_payments payment
    full join (select * from orders where pay_method = 'card') orders
      on (orders.user_id, orders.payment_ref) = (payment.user_id, payment.id)
    left join (
      select payment_id, ${total('capture')} as captured, ${total('release')} as released,
        ${total('refund')} as refunded,
        bool_or(kind = 'capture' and status = 'done') as is_confirmed
      from card_actions group by payment_id
    ) actions on actions.payment_id = payment.id
    left join (
      select order_id, sum(payout_aed) as paid_back from return_requests group by order_id
    ) refunds on refunds.order_id = orders.id`,
  figures: {
    amount: ['payment.amount_aed', 'coalesce(orders.total, payment.amount_aed)'],
    status: [
      'payment.status',
      `case when orders.id is null then nullif(nullif(payment.status, 'taken'), 'captured')
        when is_confirmed or orders.status in ('shipped', 'delivered', 'returned') then 'captured'
        when orders.status = 'cancelled' then 'released' else 'taken' end`,
    ],
    captured: [
      asAed('captured'),
      asAed(`case when orders.status <> 'placed' and payment.status <> 'released' then total end`),
    ],
    released: [
      asAed('released'),
      asAed(`case when payment.status = 'released' then payment.amount_aed end`),
    ],
    refunded: [
      asAed('refunded'),
      asAed(
        `case when orders.status = 'cancelled' and payment.status = 'captured' then total else paid_back end`,
      ),
    ],
  },
});

export const cardChecks = [payments];
