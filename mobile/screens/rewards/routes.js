export default [{ name: 'Rewards', path: 'rewards' }];
