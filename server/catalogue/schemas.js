import { z } from 'zod';
import { count, listOf, money } from '../http/schemas.js';

const maybeText = z.string().nullable();

export const category = z.object({
  id: z.string(),
  parentId: maybeText,
  path: z.array(z.string()).describe('Ids from the root down to this category'),
  nameEn: z.string(),
  nameAr: maybeText,
  imageId: maybeText,
  sort: count,
});

export const productCard = z.object({
  id: z.string(),
  categoryId: z.string(),
  categoryPath: category.shape.path,
  sellerId: maybeText,
  titleEn: z.string(),
  titleAr: maybeText,
  brand: maybeText,
  priceAed: money,
  stock: count,
  imageIds: z.array(z.string()),
  active: z.boolean(),
  featured: z.boolean(),
  avgRating: z.number().describe('0 with no reviews'),
  reviewCount: count,
  referencePriceAed: money.nullable().describe('The lowest reference price that is still fresh'),
  savingsPercent: count.describe('0 when no saving is claimed'),
});

export const productList = listOf(productCard).extend({
  changedWords: z
    .array(z.object({ from: z.string(), to: z.string() }))
    .optional()
    .describe('Words of `q` that were also read in another spelling'),
  droppedWords: z.array(z.string()).optional().describe('Words of `q` that a result may lack'),
  matchesUnfiltered: z.boolean().optional().describe('With no items: whether `q` alone has some'),
});

const referencePrice = z.object({
  id: z.string(),
  productId: z.string(),
  sourceName: z.string(),
  priceAed: money,
  checkedAt: z.string().meta({ format: 'date' }),
  outdated: z.boolean(),
});

export const product = productCard.extend({
  descEn: maybeText,
  descAr: maybeText,
  sellerName: maybeText,
  referencePrices: z.array(referencePrice),
});

export const staffProduct = product.extend({ sku: z.string() });
