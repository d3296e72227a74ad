export default [{ name: 'Account', path: 'account' }];
