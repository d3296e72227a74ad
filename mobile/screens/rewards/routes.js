export default [
  { name: 'Rewards', path: 'rewards' },
  { name: 'Tiers', path: 'rewards/tiers' },
  { name: 'Clearing', path: 'rewards/pending' },
  { name: 'Referral', path: 'rewards/referral' },
  { name: 'Ledger', path: 'points' },
  { name: 'Receipt', path: 'points/:id' },
];
