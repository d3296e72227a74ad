export default [
  { name: 'Wallet', path: 'wallet' },
  { name: 'Withdraw', path: 'withdraw' },
];
