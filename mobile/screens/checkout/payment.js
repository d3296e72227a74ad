import { PAY_METHODS, payMethodObstacle } from '../../../rules/pricing.js';

export const PAY_ICONS = { card: 'card-outline', cod: 'cash-outline', wallet: 'wallet-outline' };

/** The cart with the figures for these switches, and the switches that take effect. */
export function pricedFor(cart, choices) {
  const usePoints = choices.usePoints && Boolean(cart.withPoints);
  const useWallet = (choices.useWallet || usePoints) && Boolean(cart.withWallet);
  const quote = usePoints ? cart.withPoints : useWallet && cart.withWallet;
  return { ...cart, ...quote, useWallet, usePoints };
}

/**
 * The ways to pay, each with what stops it, and the one in effect: the chosen one if it can be used,
 * else the first that can. `cart` is priced as that one would pay it.
 */
export function paymentChoices(plainCart, choices, takesCards) {
  const methods = PAY_METHODS.filter((method) => takesCards || method !== 'card').map((method) => {
    const useWallet = choices.useWallet || method === 'wallet';
    const cart = pricedFor(plainCart, { ...choices, useWallet });
    return { method, cart, obstacle: payMethodObstacle(method, cart.total, cart.cashObstacle) };
  });
  const usable = methods.filter(({ obstacle }) => !obstacle);
  const chosen = usable.find(({ method }) => method === choices.payMethod) ?? usable[0];
  return { methods, chosen, cart: (chosen ?? methods[0]).cart };
}
