export default [
  { name: 'Orders', path: 'orders' },
  { name: 'Order', path: 'orders/:id' },
  { name: 'Invoice', path: 'orders/:id/invoice' },
  { name: 'Return', path: 'orders/:orderId/return' },
  { name: 'Review', path: 'orders/:orderId/review/:productId' },
  { name: 'ReviewsDue', path: 'reviews' },
];
