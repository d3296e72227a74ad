import { keepPreviousData, noop } from '@tanstack/react-query';
import { useSignedIn } from '../stores/session';
import { queryClient } from './cache';
import { api } from './client';
import { pagedQueryOf, usePaged, useRead, useWrite } from './hooks';

// The bank usually answers within seconds.
const BANK_POLL_MS = 5_000;

const orderUrl = (id) => `/orders/${encodeURIComponent(id)}`;

export const useOrders = () => usePaged('/orders');

/** So that a new order can be found offline, even if the list was never opened. */
export const readOrdersAhead = () => queryClient.infiniteQuery(pagedQueryOf('/orders')).catch(noop);

const awaitsBank = (order) =>
  [order, order.cardRefund, ...order.returns].some((part) => part?.cardState === 'pending');

export const useOrder = (id, options) =>
  useRead(orderUrl(id), {
    enabled: Boolean(id),
    refetchInterval: ({ state }) => state.data && awaitsBank(state.data) && BANK_POLL_MS,
    ...options,
  });

export const useInvoice = (id) => useRead(`${orderUrl(id)}/invoice`);

export const useCancelOrder = (id) => useWrite(() => ({ url: `${orderUrl(id)}/cancel`, data: {} }));

export const useRequestReturn = (id) =>
  useWrite((data) => ({ url: `${orderUrl(id)}/returns`, data }));

/** What returning {items, toBank} would move. */
export function useReturnEstimate(id, params, enabled) {
  const path = `${orderUrl(id)}/returns/estimate`;
  return useRead(path, {
    params,
    queryFn: () => api.post(path, params),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export const useReviewsDue = () => useRead('/reviews/due', { enabled: useSignedIn() });

export const useWriteReview = () => useWrite((data) => ({ url: '/reviews', data }));

export const useReportReview = () => useWrite((data) => ({ url: '/review-reports', data }));

export const useBlockAuthor = () => useWrite((data) => ({ url: '/blocked-authors', data }));

export const useUnblockAuthors = (productId) =>
  useWrite(() => ({ method: 'delete', url: `/products/${productId}/blocked-authors` }));
