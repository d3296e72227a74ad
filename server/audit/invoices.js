import { VAT_PERCENT } from '../../rules/invoices.js';
import { asAed, check } from './check.js';

/** The VAT that an amount includes, half-up, and none on an invoice without a tax number. */
const vatIn = (amount) => `case when trn is null then 0 else
  div(200 * ${VAT_PERCENT} * (${amount}) + ${100 + VAT_PERCENT}, ${2 * (100 + VAT_PERCENT)}) * 0.01 end`;

// A refund made before the invoice has no credit note: its units were left off the invoice.
const invoices = check({
  record: `'invoice of order ' || orders.seq`,
  member: 'orders.user_id',
  from: `orders
    left join (select id as captured_id from card_payments where status = 'captured') captured
      on captured_id = payment_ref
    left join invoices on invoices.order_id = orders.id
    left join (select order_id, sum(total_aed) as credited from credit_notes group by 1) notes
      on notes.order_id = orders.id
    left join (
      select request.order_id, sum(to_payment_aed + to_wallet_aed) as refunded,
        sum(to_payment_aed + to_wallet_aed) filter (where note.seq is null and kind = 'unsupplied')
          as left_off
      from return_requests request left join credit_notes note on note.return_id = request.id
      where request.status = 'refunded' group by 1
    ) refunds on refunds.order_id = orders.id
    cross join lateral (select total + wallet_used - coalesce(left_off, 0) as due,
      invoiceable and (timeline @> '[{"status": "shipped"}]' or timeline @> '[{"status": "paid"}]'
        and (payment_ref is null or captured_id is not null)) as is_invoiced) expected`,
  figures: {
    total: ['total_aed', 'case when is_invoiced then due end'],
    VAT: [asAed('vat_aed'), asAed(vatIn('total_aed'))],
    credited: [
      asAed('credited'),
      asAed(`case when not is_invoiced then 0 when status = 'cancelled' then due
        else refunded - coalesce(left_off, 0) end`),
    ],
  },
});

const creditNotes = check({
  record: `'credit note ' || seq`,
  from: `(
    select note.*, trn, sum(note.total_aed) over (partition by order_id order by note.seq) as so_far
    from credit_notes note join invoices using (order_id)) notes`,
  figures: { VAT: ['vat_aed', `${vatIn('so_far')} - ${vatIn('so_far - total_aed')}`] },
});

export const invoiceChecks = [invoices, creditNotes];
