export default [
  { name: 'Cart', path: 'cart' },
  { name: 'Checkout', path: 'checkout' },
  { name: 'PayAgain', path: 'orders/:id/pay' },
  { name: 'PaymentReturn', path: 'payment' },
  { name: 'Addresses', path: 'addresses' },
  { name: 'Address', path: 'address/:id?' },
];
