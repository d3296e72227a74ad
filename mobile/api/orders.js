import { keepPreviousData, noop } from '@tanstack/react-query';
import { queryClient } from './cache';
import { api } from './client';
import { pagedQueryOf, usePaged, useRead, useWrite } from './hooks';

const orderUrl = (id) => `/orders/${encodeURIComponent(id)}`;

export const useOrders = () => usePaged('/orders');

/** So that a new order can be found offline, even if the list was never opened. */
export const readOrdersAhead = () => queryClient.infiniteQuery(pagedQueryOf('/orders')).catch(noop);

export const useOrder = (id) => useRead(orderUrl(id), { enabled: Boolean(id) });

export const useCancelOrder = (id) => useWrite(() => ({ url: `${orderUrl(id)}/cancel`, data: {} }));

export const useRequestReturn = (id) =>
  useWrite((data) => ({ url: `${orderUrl(id)}/returns`, data }));

/** What returning `items` would move. The IBAN stays out of the key, which is saved on the device. */
export function useReturnEstimate(id, items, iban) {
  const path = `${orderUrl(id)}/returns/estimate`;
  return useRead(path, {
    params: { items, toBank: Boolean(iban) },
    queryFn: () => api.post(path, { items, iban }),
    enabled: items.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export const useReviewsDue = () => useRead('/reviews/due');

export const useWriteReview = () => useWrite((data) => ({ url: '/reviews', data }));
