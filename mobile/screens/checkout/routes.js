export default [
  { name: 'Cart', path: 'cart' },
  { name: 'Checkout', path: 'checkout' },
  { name: 'Addresses', path: 'addresses' },
  { name: 'Address', path: 'address/:id?' },
];
