import { refundSeenForm } from '../../../../rules/forms/orders.js';
import { noteForm, requiredNoteForm, unfitForm } from '../../../../rules/forms/staff.js';
import { isPositive } from '../../../../rules/money.js';
import { Card } from '../../../components';
import { Field, TextField } from '../../../components/forms';
import { RefundFigures } from '../../../components/RefundFigures';
import { UnitsLine } from '../../orders/UnitsLine';
import { Iban } from '../queue/Iban';

/** The question before a refund: what moves, what cannot be sold again, and any bank transfer. */
export function askRefund(t, { items, iban, estimate }) {
  const byTransfer = estimate.destination === 'bank' && isPositive(estimate.payoutAed);
  return {
    text: t(byTransfer ? 'staff.returns.askTransfer' : 'staff.returns.askRefund', {
      amount: estimate.payoutAed,
    }),
    schema: (byTransfer ? requiredNoteForm : noteForm).extend(unfitForm.shape),
    seen: { expected: refundSeenForm.parse(estimate) },
    again: {
      refund_changed: (figures) =>
        askRefund(t, { items, iban, estimate: { ...estimate, ...figures } }),
    },
    initialValues: { note: '', unfit: [] },
    fields: (form) => (
      <>
        <Card>
          <RefundFigures figures={estimate} />
          {byTransfer && <Iban iban={iban} />}
        </Card>
        {(byTransfer || form.values.note !== '') && (
          <TextField form={form} name="note" label={t('staff.note.reference')} />
        )}
        <Field label={t('staff.returns.unfit')} hint={t('staff.returns.unfitHint')}>
          {items.map((item) => (
            <UnitsLine key={item.productId} {...{ form, item }} name="unfit" max={item.qty} />
          ))}
        </Field>
      </>
    ),
  };
}
