export default ({ product }) => {
  const units = { items: [{ productId: product.id, qty: 1 }], reason: 'Too small' };
  const review = { productId: product.id, rating: 5 };
  return {
    open: ['GET /products/:id/reviews'],
    namingARecord: {
      'GET /orders/:id': [({ placed }) => [placed.id]],
      'GET /orders/:id/invoice': [({ delivered }) => [delivered.id]],
      'POST /orders/:id/cancel': [({ placed }) => [placed.id]],
      'POST /orders/:id/returns/estimate': [({ delivered }) => [delivered.id, units]],
      'POST /orders/:id/returns': [
        ({ delivered }) => [delivered.id, units],
        ({ loosePhotoId }, own) => [own.delivered.id, { ...units, photoIds: [loosePhotoId] }],
      ],
      'POST /reviews': [
        ({ delivered }) => [null, { ...review, orderId: delivered.id }],
        ({ loosePhotoId }, own) => [
          null,
          { ...review, orderId: own.delivered.id, photoIds: [loosePhotoId] },
        ],
      ],
    },
    onTheCaller: {
      'GET /orders': [],
      'GET /reviews/due': [],
      // A review is public, so anyone may name one: reviews.test.js tries these on real ones.
      'POST /review-reports': [null, { reviewId: product.id, reason: 'spam' }],
      'POST /blocked-authors': [null, { reviewId: product.id }],
      'DELETE /products/:productId/blocked-authors': [product.id],
    },
  };
};
