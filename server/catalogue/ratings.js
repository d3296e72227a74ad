/** Replaces one shopper's rating of a product. Either may be 0, for none. */
export const changeRating = (trx, productId, before = 0, after = 0) =>
  trx
    .updateTable('products')
    .set((product) => ({
      ratingTotal: product('ratingTotal', '+', after - before),
      reviewCount: product('reviewCount', '+', Math.sign(after) - Math.sign(before)),
    }))
    .where('id', '=', productId)
    .execute();
