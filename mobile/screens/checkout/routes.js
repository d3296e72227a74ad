export default [{ name: 'Cart', path: 'cart' }];
