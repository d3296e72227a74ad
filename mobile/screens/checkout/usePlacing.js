import { useRef, useState } from 'react';
import { refreshQueries } from '../../api/cache';
import { api } from '../../api/client';
import { newKey } from '../../api/hooks';
import { readOrdersAhead } from '../../api/orders';
import { choose, forgetChoices, useCartChoices } from '../../stores/cart';

// After these the server has released the card's approval, or would not take it.
const HOLD_ENDED_BY = ['out_of_stock', 'total_changed', 'payment_unusable'];

const post = (url, data, key) => api.post(url, data, { headers: { 'Idempotency-Key': key } });

/** The card approval that can pay `total` without asking the bank again, or null. */
export const holdFor = (hold, total) => (hold?.amountAed === total ? hold : null);

/**
 * Takes an order from its button to `onPlaced`: checks it, has the card approved, and sends it.
 * The calls bypass React Query, whose cache would keep the card's details.
 */
export function usePlacing(onPlaced) {
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState(null);
  /** The order that the card sheet is open for. */
  const [awaitingCard, setAwaitingCard] = useState(null);
  /** The {order, key} whose reply was lost. Nothing else is sent until that has an answer. */
  const [unanswered, setUnanswered] = useState(null);
  const working = useRef(false);

  const oneAtATime =
    (work) =>
    async (...input) => {
      if (working.current) return;
      working.current = true;
      setBusy(true);
      setRefusal(null);
      try {
        await work(...input);
      } finally {
        working.current = false;
        setBusy(false);
      }
    };

  async function refuse(error) {
    if (HOLD_ENDED_BY.includes(error.code)) choose({ hold: null });
    setAwaitingCard(null);
    // The new figures arrive before the button can be pressed again.
    if (!error.mayHaveActed) await refreshQueries();
    setRefusal(error);
  }

  async function send({ order, key = newKey() }) {
    let placed;
    try {
      placed = await post('/orders', order, key);
    } catch (error) {
      setUnanswered(error.mayHaveActed ? { order, key } : null);
      return refuse(error);
    }
    forgetChoices();
    onPlaced(placed);
    refreshQueries();
    readOrdersAhead();
  }

  async function passesCheck({ addressId, note, ...terms }) {
    try {
      await api.post('/cart/check', terms);
      return true;
    } catch (error) {
      await refuse(error);
      return false;
    }
  }

  async function place(order) {
    if (order.payMethod !== 'card') return send({ order });
    const hold = holdFor(useCartChoices.getState().hold, order.expectedTotal);
    if (hold) return send({ order: { ...order, paymentRef: hold.paymentRef } });
    if (await passesCheck(order)) setAwaitingCard(order);
  }

  /** Rejects with what the card sheet should show. Whatever concerns the order closes the sheet. */
  async function payByCard(card) {
    const order = awaitingCard;
    // Typing a card takes long enough for the last unit to sell.
    if (!(await passesCheck(order))) return;
    const hold = await approve(card, order.expectedTotal);
    choose({ hold });
    await send({ order: { ...order, paymentRef: hold.paymentRef } });
  }

  return {
    busy,
    refusal,
    awaitingCard,
    unanswered: Boolean(unanswered),
    place: oneAtATime(place),
    payByCard: oneAtATime(payByCard),
    askAgain: oneAtATime(() => send(unanswered)),
    closeCard: () => working.current || setAwaitingCard(null),
  };
}

/** The same card and amount keep their key until the bank answers, so they are approved once. */
async function approve(card, amountAed) {
  const last4 = card.number.slice(-4);
  const subject = `${last4} ${card.expiry} ${amountAed}`;
  const { cardAttempt } = useCartChoices.getState();
  const key = cardAttempt?.subject === subject ? cardAttempt.key : newKey();
  choose({ cardAttempt: { subject, key } });
  try {
    const { paymentRef } = await post('/payments/card', { ...card, amountAed }, key);
    choose({ cardAttempt: null });
    return { paymentRef, amountAed, last4 };
  } catch (error) {
    if (!error.mayHaveActed) choose({ cardAttempt: null });
    throw error;
  }
}
