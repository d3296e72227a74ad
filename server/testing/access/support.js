const message = { topic: 'other', text: 'Hello' };

export default ({ product }) => ({
  open: ['GET /pages', 'GET /pages/:slug'],
  namingARecord: {
    'GET /tickets/:id': [({ ticket }) => [ticket.id]],
    'POST /tickets': [
      ({ placed }) => [null, { ...message, orderId: placed.id }],
      ({ loosePhotoId }) => [null, { ...message, photoId: loosePhotoId }],
    ],
    'POST /tickets/:id/messages': [
      ({ ticket }) => [ticket.id, message],
      ({ loosePhotoId }, own) => [own.ticket.id, { ...message, photoId: loosePhotoId }],
    ],
  },
  onTheCaller: {
    'POST /idempotency-keys/settle': [null, { key: 'any', method: 'POST', url: '/tickets' }],
    'GET /tickets': [],
    'GET /seller-applications': [],
    'POST /seller-applications': [
      null,
      { company: 'A', licenceNo: 'CN123', categories: [product.categoryId], contact: '0501234567' },
    ],
  },
});
