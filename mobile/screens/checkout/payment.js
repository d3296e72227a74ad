import { PAY_METHODS, payMethodObstacle } from '../../../rules/pricing.js';

export const PAY_ICONS = { card: 'card-outline', cod: 'cash-outline', wallet: 'wallet-outline' };

/**
 * The ways to pay, each with what stops it, and the one in effect: `preferred` if it can be used,
 * else the first that can. `cart` is the one, with credit or without, that it would pay.
 */
export function paymentChoices({ plain, withCredit, useWallet, takesCards, preferred }) {
  const methods = PAY_METHODS.filter((method) => takesCards || method !== 'card').map((method) => {
    const usesCredit = useWallet || method === 'wallet';
    const cart = usesCredit ? withCredit : plain;
    return { method, usesCredit, cart, obstacle: payMethodObstacle(method, cart.total) };
  });
  const usable = methods.filter(({ obstacle }) => !obstacle);
  const chosen = usable.find(({ method }) => method === preferred) ?? usable[0];
  return { methods, chosen, cart: (chosen ?? methods[0]).cart };
}
