import { MINUTE_MS } from '../../rules/time.js';
import { queryClient } from './cache';
import { itemsOf, useRead } from './hooks';

export const useCategories = () =>
  useRead('/categories', { select: itemsOf, staleTime: MINUTE_MS });

/** With no parent, the roots. */
export const childrenOf = (categories, parentId = null) =>
  categories.filter((category) => category.parentId === parentId);

export const useProducts = (params, options) =>
  useRead('/products', { params, select: itemsOf, ...options });

/** What the newest list with this product's card knows of it, if there is one. */
export function knownCard(id) {
  const cards = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey: [path] }) => !path.startsWith('/staff') })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .flatMap(({ state: { data } }) => (data?.pages ?? [data]).flatMap((page) => page?.items ?? []));
  const card = cards.find((item) => item.id === id && item.priceAed);
  return card && { categoryPath: [], reviewCount: 0, ...card, referencePrices: [] };
}

export const useBrands = ({ categoryId, q }) =>
  useRead('/brands', { params: { categoryId, q }, select: itemsOf });
