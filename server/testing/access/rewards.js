import { IBAN } from '../rewards.js';

export default () => ({
  open: ['GET /campaigns', 'GET /shop', 'GET /terms/:id'],
  onTheCaller: {
    'POST /rewards/follow': [],
    'DELETE /rewards/follow': [],
    'GET /points': [],
    'GET /referrals': [],
    'GET /wallet': [],
    'POST /wallet/convert': [null, { points: 100 }],
    'GET /withdrawals': [],
    'POST /withdrawals': [null, { iban: IBAN, amountAed: '50' }],
  },
});
