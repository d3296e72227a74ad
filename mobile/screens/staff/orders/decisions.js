// What staff can do with an order, and what each asks first.
import { cancellationForm, shippingForm, staffRefundForm } from '../../../../rules/forms/orders.js';
import { isPositive } from '../../../../rules/money.js';
import {
  refundOf,
  refundTotal,
  refundableDeliveryFee,
  unclaimedQtys,
} from '../../../../rules/returns.js';
import { UNSHIPPED_STATUSES, cancelReasons, orderSteps } from '../../../../rules/statuses.js';
import { countUnits } from '../../../api/cart';
import { staffUrl } from '../../../api/staff';
import { Chips, FigureRow, SwitchRow } from '../../../components';
import { Field, TextField } from '../../../components/forms';
import { shownOrderStatus } from '../../../components/RecordStatus';
import { openScreen } from '../../../navigation/open';
import { formatAed } from '../../../utils/format';
import { UnitsField } from '../../orders/UnitsField';
import { statusDecisions } from '../queue/decisions';

const subjectOf = (t, { number }) => t('staff.orders.number', { number });

const askTracking = (t, { courier, trackingNumber }) => ({
  text: t('staff.orders.askShipped'),
  schema: shippingForm,
  initialValues: { courier: courier ?? '', trackingNumber: trackingNumber ?? '' },
  fields: (form) => (
    <>
      <TextField form={form} name="courier" optional label={t('staff.orders.courier')} />
      <TextField
        form={form}
        name="trackingNumber"
        kind="code"
        optional
        label={t('staff.orders.trackingNumber')}
      />
    </>
  ),
});

const askCancellation = (t, { status }) => ({
  text: t('staff.orders.askCancelled'),
  schema: cancellationForm,
  initialValues: { reason: '', note: '' },
  fields: (form) => (
    <>
      <Field label={t('staff.note.reason')} error={form.errorOf('reason')}>
        <Chips
          wrap
          label={t('staff.note.reason')}
          options={cancelReasons(status).map((value) => ({
            value,
            label: t(`staff.orders.cancelReasons.${value}`),
          }))}
          value={form.values.reason}
          onChange={(reason) => form.set('reason', reason)}
        />
      </Field>
      <TextField
        form={form}
        name="note"
        optional
        label={t('staff.note.label')}
        hint={t('staff.note.hint')}
      />
    </>
  ),
});

/** Until the bank has paid, or the shopper has paid again, an order can only be cancelled. */
const stepsOf = ({ status, payMethod, cardState }) =>
  ['pending', 'declined'].includes(cardState) && UNSHIPPED_STATUSES.includes(status)
    ? { [status]: ['cancelled'] }
    : orderSteps(payMethod);

export const orderDecisions = (t, order) =>
  statusDecisions(t, {
    kind: 'orders',
    record: order,
    steps: stepsOf(order),
    subject: subjectOf(t, order),
    asks: {
      shipped: askTracking(t, order),
      delivered: { text: t('staff.orders.askDelivered') },
      cancelled: askCancellation(t, order),
    },
  }).map((decision) => ({
    ...decision,
    done: (moved) => `${decision.subject}: ${t(`staff.statuses.${shownOrderStatus(moved)}`)}`,
  }));

function askRefund(t, order, name, { items, fee }) {
  const refundFor = ({ items: chosen, withDeliveryFee }) =>
    refundTotal(refundOf(order, { items: chosen, deliveryFeeAed: withDeliveryFee ? fee : 0 }));
  const takesIban = order.payMethod === 'cod' && Boolean(order.deliveredAt);
  return {
    text: t(`staff.orders.${name}.ask`),
    schema: staffRefundForm,
    seen: { returnsSeen: order.returns.length },
    initialValues: { items: [], reason: '', withDeliveryFee: false, iban: '' },
    fields: (form) => (
      <>
        {items.length > 0 && (
          <UnitsField {...{ form, items }} name="items" label={t(`staff.orders.${name}.units`)} />
        )}
        {isPositive(fee) && (
          <SwitchRow
            title={t('staff.orders.withFee', { fee })}
            detail={t('staff.orders.withFeeHint')}
            value={form.values.withDeliveryFee}
            onChange={(value) => form.set('withDeliveryFee', value)}
          />
        )}
        <FigureRow
          strong
          label={t('orders.refund.total')}
          value={formatAed(refundFor(form.values))}
        />
        <TextField
          form={form}
          name="reason"
          label={t('staff.note.reason')}
          hint={t('staff.note.hint')}
        />
        {takesIban && (
          <TextField
            form={form}
            name="iban"
            kind="code"
            optional
            label={t('orders.returns.iban')}
            hint={t('staff.orders.ibanHint')}
          />
        )}
      </>
    ),
  };
}

/** What puts right an order that went wrong. It needs the order in full, with its returns. */
export function correctionDecisions(t, order) {
  const unclaimed = unclaimedQtys(order, order.returns);
  const left = {
    items: order.items
      .map((item, index) => ({ ...item, qty: unclaimed[index] }))
      .filter(({ qty }) => qty > 0),
    fee: refundableDeliveryFee(order, order.returns),
  };
  const correction = (name, path, ask, then) => ({
    label: t(`staff.orders.${name}.action`),
    subject: subjectOf(t, order),
    quiet: true,
    ask,
    request: (data) => ({ url: `${staffUrl('orders', order.id)}/${path}`, data }),
    done(reply) {
      then?.(reply);
      return t(`staff.orders.${name}.done`);
    },
  });
  const refund = (name, path, then) =>
    correction(name, path, askRefund(t, order, name, left), then);

  if (order.status === 'shipped')
    return [correction('tracking', 'tracking', { ...askTracking(t, order), editing: order })];
  if (UNSHIPPED_STATUSES.includes(order.status) && countUnits(left) > 1)
    return [refund('takeOff', 'unsupplied')];
  if (order.deliveredAt && (left.items.length > 0 || isPositive(left.fee)))
    return [refund('startReturn', 'returns', ({ id }) => openScreen('StaffReturn', { id }))];
  return [];
}
