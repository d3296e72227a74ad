import { queryClient } from './cache';
import { itemsOf, useRead, useWrite } from './hooks';

/** The default first, then the newest. */
export const useAddresses = () => useRead('/addresses', { select: itemsOf });

/** The saved address joins the list at once, so that Checkout never offers the one before it. */
export const useSaveAddress = (id) =>
  useWrite(
    (data) =>
      id ? { method: 'patch', url: `/addresses/${id}`, data } : { url: '/addresses', data },
    {
      onSuccess: (saved) =>
        queryClient.setQueryData(
          ['/addresses', {}],
          (list) =>
            list && { items: [...list.items.filter((other) => other.id !== saved.id), saved] },
        ),
    },
  );

export const useMakeDefault = () =>
  useWrite((id) => ({ url: `/addresses/${id}/default`, data: {} }));

export const useDeleteAddress = () =>
  useWrite((id) => ({ method: 'delete', url: `/addresses/${id}` }));
