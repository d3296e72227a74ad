export const addRating = (trx, productId, rating) =>
  trx
    .updateTable('products')
    .set((product) => ({
      ratingTotal: product('ratingTotal', '+', rating),
      reviewCount: product('reviewCount', '+', 1),
    }))
    .where('id', '=', productId)
    .execute();
