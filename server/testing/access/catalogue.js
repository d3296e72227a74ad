export default () => ({
  open: ['GET /brands', 'GET /categories', 'GET /media/:id', 'GET /products', 'GET /products/:id'],
  namingARecord: {
    'GET /media/:id': [({ photoId }) => [photoId]],
  },
  onTheCaller: {
    'POST /media': [],
  },
});
