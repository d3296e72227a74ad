import { isPositive } from '../../rules/money.js';
import { qtysByItem } from '../../rules/returns.js';
import { RETURN_STEPS } from '../../rules/statuses.js';
import { restock } from '../catalogue/stock.js';
import { againstRule, conflict, requireStep } from '../http/errors.js';
import { asEstimate } from './estimates.js';
import { refundRequest } from './refunds.js';
import { claimDeliveryFee, fitsWithin } from './returns.js';
import { lockForStaff, notifyAboutOrder, readReturn, returnsOf, updateReturn } from './store.js';

/** Staff make a bank transfer from the estimate, so the books must record that same amount. */
function requireAsSeen(figures, expected) {
  if (Object.entries(expected).some(([name, amount]) => figures[name] !== amount)) {
    const message = `The refund has changed: ${figures.payoutAed} AED is now due to the card or bank.`;
    throw conflict('refund_changed', message, figures);
  }
}

/** Puts returned units back on sale, less those that staff marked as `unfit`. */
function restockReturn(trx, request, unfit) {
  const returned = request.items.map(({ qty }) => qty);
  if (!fitsWithin(request, unfit, returned)) {
    throw againstRule(
      'unfit_not_returned',
      'Only returned units can be marked as not fit to sell.',
    );
  }
  const unfitQtys = qtysByItem(request, unfit);
  return restock(
    trx,
    request.items.map(({ productId, qty }, index) => ({ productId, qty: qty - unfitQtys[index] })),
  );
}

async function refund(trx, locked, order, approved, decision) {
  const { unfit, expected, withDeliveryFee, transferReference } = decision;
  const deliveryFeeAed = withDeliveryFee
    ? claimDeliveryFee(order, await returnsOf(trx, order.id))
    : approved.deliveryFeeAed;
  const request = await updateReturn(trx, approved, { deliveryFeeAed, transferReference });
  const refunded = await refundRequest(trx, locked, order, request);
  if (expected) requireAsSeen(asEstimate(order, refunded, refunded), expected);
  await restockReturn(trx, request, unfit);
  return refunded;
}

export async function decideReturn(trx, clock, staff, id, { status, note, ...decision }) {
  const { orderId } = await readReturn(trx, id);
  const { locked, order } = await lockForStaff(trx, clock, staff, orderId);
  const open = await readReturn(trx, id);
  requireStep(RETURN_STEPS, open.status, status);

  const decided = status === 'refunded' ? await refund(trx, locked, order, open, decision) : open;
  const awaitsBank = order.paymentRef && isPositive(decided.payoutAed ?? 0);
  const code = awaitsBank ? 'return_refund_sent' : `return_${status}`;
  await notifyAboutOrder(trx, order, code, locked.member.now);
  const staffNote = [open.staffNote, note].filter(Boolean).join('\n') || null;
  return updateReturn(trx, decided, { status, staffNote });
}
