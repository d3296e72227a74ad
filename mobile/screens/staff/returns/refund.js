import { refundSeenForm } from '../../../../rules/forms/orders.js';
import { noteForm, requiredNoteForm, unfitForm } from '../../../../rules/forms/staff.js';
import { isPositive } from '../../../../rules/money.js';
import { Card, Stepper } from '../../../components';
import { Field, TextField } from '../../../components/forms';
import { OrderLine } from '../../../components/OrderLine';
import { RefundFigures } from '../../../components/RefundFigures';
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
    initialValues: { note: '', unfit: [] },
    fields: (form) => (
      <>
        <Card>
          <RefundFigures figures={estimate} />
          {byTransfer && <Iban iban={iban} />}
        </Card>
        {byTransfer && <TextField form={form} name="note" label={t('staff.note.reference')} />}
        <Field label={t('staff.returns.unfit')} hint={t('staff.returns.unfitHint')}>
          {items.map((item) => (
            <UnfitUnits key={item.productId} {...{ form, item }} label={t('staff.returns.unfit')} />
          ))}
        </Field>
      </>
    ),
  };
}

function UnfitUnits({ form, item, label }) {
  const { productId } = item;
  const { unfit } = form.values;
  const others = unfit.filter((line) => line.productId !== productId);
  return (
    <OrderLine
      item={item}
      end={
        <Stepper
          label={label}
          min={0}
          max={item.qty}
          value={unfit.find((line) => line.productId === productId)?.qty ?? 0}
          onChange={(qty) => form.set('unfit', qty ? [...others, { productId, qty }] : others)}
        />
      }
    />
  );
}
