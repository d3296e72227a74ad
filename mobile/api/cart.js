import { useSignedIn } from '../stores/session';
import { queryClient } from './cache';
import { useRead, useWrite } from './hooks';

const CART = { queryKey: ['/cart', {}] };
// Writes of one scope are sent one at a time, so none overtakes another.
const IN_TURN = { scope: { id: 'cart' } };

export const useCart = (options) => useRead('/cart', { enabled: useSignedIn(), ...options });

export const countUnits = ({ items }) => items.reduce((units, { qty }) => units + qty, 0);

export const useSetCartQty = () =>
  useWrite(
    ({ productId, qty }) => ({ method: 'put', url: `/cart/items/${productId}`, data: { qty } }),
    {
      ...IN_TURN,
      repeatable: true,
      refresh: false,
      async onSuccess(cart) {
        // A read that began before this write would bring the old quantity back.
        await queryClient.cancelQueries(CART);
        queryClient.setQueryData(CART.queryKey, cart);
      },
      onError: () => void queryClient.invalidateQueries(CART),
    },
  );

/** The server adds to what it holds, which another device may have changed. */
export const useAddItems = () =>
  useWrite((items) => ({ url: '/cart/items', data: { items } }), IN_TURN);
