import { MINUTE_MS } from '../../rules/time.js';
import { itemsOf, useRead } from './hooks';

export const useCategories = () =>
  useRead('/categories', { select: itemsOf, staleTime: MINUTE_MS });

/** With no parent, the roots. */
export const childrenOf = (categories, parentId = null) =>
  categories.filter((category) => category.parentId === parentId);

export const useProducts = (params, options) =>
  useRead('/products', { params, select: itemsOf, ...options });

export const useBrands = ({ categoryId, q }) =>
  useRead('/brands', { params: { categoryId, q }, select: itemsOf });
