import { useNavigation } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { UNTAKEN_HOLD_MS } from '../../../rules/pricing.js';
import { refreshQueries } from '../../api/cache';
import { ApiError, api } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { readOrdersAhead } from '../../api/orders';
import { sendRepeatable } from '../../api/writes';
import { toast } from '../../components';
import { openAndReturn } from '../../device/browser';
import { openScreen } from '../../navigation/open';
import { choose, forgetChoices, useCartChoices } from '../../stores/cart';
import { setChallenge, useChallenge } from './challenge';

// After these the server has released the card's approval, or would not take it.
const HOLD_ENDED_BY = ['out_of_stock', 'total_changed', 'payment_unusable'];

/** The card approval that can pay `amountAed` without asking the bank again, or null. */
export const holdFor = (hold, amountAed) =>
  hold?.amountAed === amountAed && Date.now() - hold.askedAt < UNTAKEN_HOLD_MS ? hold : null;

export const openBank = (url) => openAndReturn(url, 'payment');

/**
 * Takes a purchase from its button to the order's screen, by way of the card sheet and the bank's
 * challenge if it needs them. A purchase is {request, amountAed, byCard, orderId?}, where `request`
 * places an order, or pays again for `orderId`.
 */
export function usePaying() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite((request) => request, { refresh: false });
  const { challenge } = useChallenge();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const [awaitingCard, setAwaitingCard] = useState(null);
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
    setAwaitingCard(null);
    // The new figures arrive before the button can be pressed again.
    if (error.status) await refreshQueries();
    setRefusal(error);
  }

  function show({ id, number }) {
    const order = { name: 'Order', params: { id } };
    // Back from the order is Home: the checkout and the cart behind it are done with.
    if (navigation.isFocused()) return navigation.reset({ routes: [{ name: 'Tabs' }, order] });
    toast(t('checkout.received', { number }), {
      action: t('checkout.viewOrder'),
      onPress: () => openScreen(order.name, order.params),
    });
  }

  async function send({ request: { url, data }, orderId }, hold) {
    if (hold) choose({ hold: null });
    try {
      show(await write.mutateAsync({ url, data: { ...data, paymentRef: hold?.paymentRef } }));
    } catch (error) {
      if (!error.isDone) {
        if (hold && !HOLD_ENDED_BY.includes(error.code)) choose({ hold });
        return refuse(error);
      }
    }
    if (!orderId) forgetChoices();
    refreshQueries();
    readOrdersAhead();
  }

  /** No card is asked for an order that would be refused. */
  async function passesCheck({ request, orderId }) {
    if (orderId) return true;
    return api.post('/cart/check', request.data).catch((error) => refuse(error).then(() => false));
  }

  async function start(purchase) {
    if (!purchase.byCard) return send(purchase);
    const hold = holdFor(useCartChoices.getState().hold, purchase.amountAed);
    if (hold) return send(purchase, hold);
    if (await passesCheck(purchase)) setAwaitingCard(purchase);
  }

  /** Rejects with what the card sheet should show. Whatever concerns the order closes the sheet. */
  async function payByCard(card) {
    const purchase = awaitingCard;
    const { amountAed } = purchase;
    // Typing a card takes long enough for the last unit to sell.
    if (!(await passesCheck(purchase))) return;
    const askedAt = Date.now();
    // Sent outside React Query, whose cache would keep the card's details.
    const { paymentRef, challengeUrl } = await sendRepeatable({
      url: '/payments/card',
      data: { ...card, amountAed, returnTo: Platform.OS === 'web' ? 'web' : 'phone' },
    });
    const hold = { paymentRef, amountAed, last4: card.number.slice(-4), askedAt };
    if (!challengeUrl) return send(purchase, hold);
    setAwaitingCard(null);
    await setChallenge({ url: challengeUrl, hold, purchase, choices: useCartChoices.getState() });
    openBank(challengeUrl).catch(noop);
  }

  /** `status` is the server's word on the challenge, or `cancelled` if the shopper gave it up. */
  async function endChallenge(status) {
    const { challenge: ended } = useChallenge.getState();
    if (!ended) return;
    choose(ended.choices);
    setChallenge(null);
    if (status === 'approved') await send(ended.purchase, ended.hold);
    else if (status !== 'cancelled') setRefusal(new ApiError({ code: `challenge_${status}` }));
  }

  return {
    busy,
    refusal,
    challenge,
    cardTotal: awaitingCard?.amountAed,
    start: oneAtATime(start),
    payByCard: oneAtATime(payByCard),
    endChallenge: oneAtATime(endChallenge),
    closeCard: () => working.current || setAwaitingCard(null),
  };
}
