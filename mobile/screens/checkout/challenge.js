import { savedStore } from '../../stores/saved';
import { useSession } from '../../stores/session';

/**
 * The payment that waits for the shopper at their bank: {url, hold, purchase, choices}.
 * It is kept on the device, because the web app is left for the bank's page and a phone's may be
 * closed. It holds nothing of the card but its last four digits.
 */
export const useChallenge = savedStore('challenge', { challenge: null });

export const challengeRestored = useChallenge.persist.rehydrate();

export const setChallenge = (challenge) => useChallenge.setState({ challenge });

useSession.subscribe(({ token }, before) => token !== before.token && setChallenge(null));

/** The screen that finishes a challenge, as [name, params]. */
export const screenOf = ({ purchase: { orderId } }) =>
  orderId ? ['PayAgain', { id: orderId }] : ['Checkout'];
