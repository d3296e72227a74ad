import { refundForm, refundSeenForm, transferForm } from '../../../../rules/forms/orders.js';
import { isPositive } from '../../../../rules/money.js';
import { Card } from '../../../components';
import { TextField } from '../../../components/forms';
import { RefundFigures } from '../../../components/RefundFigures';
import { UnitsField } from '../../orders/UnitsField';
import { Iban } from '../queue/Iban';

/** The question before a refund: what moves, what cannot be sold again, and any bank transfer. */
export function askRefund(t, request, estimate, withDeliveryFee = false) {
  const { items, iban } = request;
  const byTransfer = estimate.destination === 'bank' && isPositive(estimate.payoutAed);
  return {
    text: t(byTransfer ? 'staff.returns.askTransfer' : 'staff.returns.askRefund', {
      amount: estimate.payoutAed,
    }),
    schema: byTransfer ? transferForm : refundForm,
    seen: { expected: refundSeenForm.parse(estimate), withDeliveryFee },
    again: {
      refund_changed: (figures) =>
        askRefund(t, request, { ...estimate, ...figures }, withDeliveryFee),
    },
    initialValues: { transferReference: '', unfit: [] },
    fields: (form) => (
      <>
        <Card>
          <RefundFigures figures={estimate} />
          {byTransfer && <Iban iban={iban} />}
        </Card>
        {(byTransfer || form.values.transferReference !== '') && (
          <TextField form={form} name="transferReference" label={t('staff.note.reference')} />
        )}
        {items.length > 0 && (
          <UnitsField
            {...{ form, items }}
            name="unfit"
            label={t('staff.returns.unfit')}
            hint={t('staff.returns.unfitHint')}
          />
        )}
      </>
    ),
  };
}
