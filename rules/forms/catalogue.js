import { z } from 'zod';
import { amount, day, flag, id, oneOf, optional, positiveAmount, text, whole } from './fields.js';

export const PRODUCT_SORTS = ['relevance', 'newest', 'price_asc', 'price_desc', 'rating'];
export const MAX_PRODUCT_PICTURES = 10;
export const MAX_REFERENCE_PRICES = 10;
const MAX_STOCK = 1_000_000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_PHOTO_MB = 10;
export const MAX_IMPORT_MB = 20;

const line = (maxLength) => text(maxLength).overwrite((input) => input.replace(/\s+/g, ' '));
const paragraphs = (maxLength) =>
  text(maxLength).overwrite((input) => input.replace(/\r\n?/g, '\n'));

export const searchText = optional(text(MAX_SEARCH_LENGTH));

export const productFilterForm = z.object({
  q: searchText,
  categoryId: optional(id),
  brand: optional(line(80)),
  minPrice: optional(amount),
  maxPrice: optional(amount),
  inStock: optional(flag),
  featured: optional(flag),
  sort: optional(oneOf(PRODUCT_SORTS)),
});

export const categoryForm = z.object({
  nameEn: line(80),
  nameAr: optional(line(80)),
  parentId: optional(id),
  imageId: optional(id),
  sort: whole(0, 100_000).optional(),
});

/** A category keeps its parent: running campaigns and placed orders rely on its place. */
export const categoryChangeForm = categoryForm.omit({ parentId: true }).partial();

export const referencePriceForm = z.object({
  sourceName: line(80),
  priceAed: positiveAmount,
  checkedAt: day,
});

export const productForm = z.object({
  categoryId: id,
  sku: optional(line(64)),
  titleEn: line(200),
  titleAr: optional(line(200)),
  descEn: optional(paragraphs(5000)),
  descAr: optional(paragraphs(5000)),
  brand: optional(line(80)),
  priceAed: positiveAmount,
  stock: whole(0, MAX_STOCK),
  imageIds: z.array(id).max(MAX_PRODUCT_PICTURES, 'too_many').optional(),
  active: z.boolean().optional(),
  featured: z.boolean().optional(),
  sellerId: optional(id),
  referencePrices: z.array(referencePriceForm).max(MAX_REFERENCE_PRICES, 'too_many').optional(),
});

/** `stockSeen` is the stock that the form showed, so that sales since then are not undone. */
export const productChangeForm = productForm
  .partial()
  .extend({ stockSeen: whole().optional() })
  .refine(({ stock, stockSeen }) => stock === undefined || stockSeen !== undefined, {
    path: ['stockSeen'],
    error: 'required',
  });
