import { choose, useCartChoices } from '../stores/cart';
import { queryClient } from './cache';
import { api } from './client';
import { useRead } from './hooks';

const WITH_CREDIT = { useWallet: true };

export const useCart = (options) => useRead('/cart', options);

export const countUnits = ({ items }) => items.reduce((units, { qty }) => units + qty, 0);

/** The cart as it is priced with wallet credit. */
export const useCartWithCredit = (options) => useRead('/cart', { params: WITH_CREDIT, ...options });

export const useCartBusy = () => useCartChoices(({ wanted }) => Object.keys(wanted).length > 0);

const wantedNow = () => useCartChoices.getState().wanted;

async function sendQty(productId) {
  const qty = wantedNow()[productId];
  if (qty === undefined) return;
  try {
    const cart = await api.put(`/cart/items/${productId}`, { qty });
    // A read that began before this write would bring the old quantity back.
    await queryClient.cancelQueries({ queryKey: ['/cart'] });
    queryClient.setQueryData(['/cart', {}], cart);
    await queryClient.invalidateQueries({ queryKey: ['/cart', WITH_CREDIT] });
  } catch (error) {
    queryClient.invalidateQueries({ queryKey: ['/cart'] });
    throw error;
  } finally {
    const { [productId]: latest, ...others } = wantedNow();
    if (latest === qty) choose({ wanted: others });
  }
}

let lastWrite = Promise.resolve();

/** Shows `qty` at once. Writes go one at a time, each with the latest tap, so none overtakes. */
export function setCartQty(productId, qty) {
  choose({ wanted: { ...wantedNow(), [productId]: qty } });
  const write = lastWrite.then(() => sendQty(productId));
  lastWrite = write.catch(() => {});
  return write;
}
