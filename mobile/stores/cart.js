import { create } from 'zustand';
import { useSession } from './session';

const EMPTY = {
  useWallet: false,
  usePoints: false,
  addressId: null,
  payMethod: null,
  note: '',
  /** A card approval that no order has taken yet: {paymentRef, amountAed, last4, askedAt}. */
  hold: null,
};

/** What the shopper has chosen on the way to an order. The cart itself is on the server. */
export const useCartChoices = create(() => EMPTY);

export const choose = (choices) => useCartChoices.setState(choices);

export const forgetChoices = () => choose(EMPTY);

useSession.subscribe(({ token }, before) => token !== before.token && forgetChoices());
