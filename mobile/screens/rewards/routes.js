export default [
  { name: 'Rewards', path: 'rewards' },
  { name: 'WayUp', path: 'rewards/way-up' },
  { name: 'Gains', path: 'rewards/gains' },
  { name: 'Tiers', path: 'rewards/tiers', guest: true },
  { name: 'HowRewardsWork', path: 'rewards/help', guest: true },
  { name: 'Clearing', path: 'rewards/pending' },
  { name: 'Referral', path: 'rewards/referral' },
  { name: 'Ledger', path: 'points' },
  { name: 'Receipt', path: 'points/:id' },
];
