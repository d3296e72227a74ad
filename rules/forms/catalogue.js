import { z } from 'zod';
import {
  amount,
  day,
  flag,
  id,
  isBlank,
  oneOf,
  optional,
  positiveAmount,
  text,
  whole,
} from './fields.js';

export const PRODUCT_SORTS = ['relevance', 'newest', 'price_asc', 'price_desc', 'rating'];
export const MAX_PRODUCT_PICTURES = 10;
export const MAX_REFERENCE_PRICES = 10;
const MAX_TITLE_LENGTH = 500;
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

const MAX_SYNONYMS = 30;

/** A list, or text with commas between its items. */
const wordList = (fewest) =>
  z.preprocess(
    (input) =>
      typeof input === 'string' ? input.split(/[,،;\n]/).filter((item) => !isBlank(item)) : input,
    z
      .array(line(40).refine((item) => /[\p{L}\p{N}]/u.test(item), 'invalid'))
      .min(fewest, 'required')
      .max(MAX_SYNONYMS, 'too_many'),
  );

export const synonymsForm = z
  .object({ words: wordList(1), alsoFinds: wordList(0).default([]) })
  .refine(({ words, alsoFinds }) => words.length + alsoFinds.length > 1, {
    path: ['words'],
    error: 'synonyms_too_few',
  });

export const synonymsChangeForm = z
  .object({ words: wordList(1), alsoFinds: wordList(0) })
  .partial();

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
  titleEn: line(MAX_TITLE_LENGTH),
  titleAr: optional(line(MAX_TITLE_LENGTH)),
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

/** `stockSeen` is the stock that the sender saw. If it has moved since, the change is a clash. */
export const productChangeForm = productForm.partial().extend({ stockSeen: whole().optional() });

export const pictureName = line(255);
