import { daysAfter } from '../../../rules/time.js';
import { IBAN, advance, newQueen } from '../../harness/rewards.js';
import { doing, sheet, staffScene, tab } from '../steps.js';

/** Two approved withdrawals: one that waits while its shopper is suspended, and one to pay. */
async function approveWithdrawals(shop) {
  for (const isSuspended of [true, false]) {
    const queen = await newQueen(shop);
    const asked = { iban: IBAN, amountAed: '75', accountHolder: 'Noor Saeed' };
    await advance(shop.staff, 'withdrawals', await queen.post('/withdrawals', asked), 'approved');
    const suspension = `/staff/shoppers/${queen.user.id}/suspension`;
    if (isSuspended) await shop.staff.post(suspension, { reason: 'Many accounts at one address' });
  }
}

async function addNightlyCampaign({ api, staff }) {
  const { now } = await api.get('/shop');
  await staff.post('/staff/campaigns', {
    name: 'Ramadan nights',
    nameAr: 'ليالي رمضان',
    bonusMultiplier: 3,
    // Far enough ahead to change no other scene's points.
    startsAt: daysAfter(now, 300),
    endsAt: daysAfter(now, 330),
    tiers: ['scout', 'guard'],
    dailyFrom: '22:00',
    dailyUntil: '23:00',
  });
}

// Each language arranges the scene, and they share one shop.
let nightlyCampaign;
const addNightlyCampaignOnce = (shop) => (nightlyCampaign ??= addNightlyCampaign(shop));

const showApproved = (app) =>
  app.page.getByRole('radio', { name: app.t('staff.statuses.approved') }).click();

const withdrawals = { ...tab('withdrawals'), arrange: approveWithdrawals };

export default [
  staffScene('withdrawals', 'Staff', tab('withdrawals')),
  staffScene('withdrawals-approved', 'Staff', { ...withdrawals, ...doing(showApproved) }),
  staffScene('withdrawal-paid', 'Staff', {
    ...withdrawals,
    ...sheet(showApproved, 'staff.steps.paid'),
  }),
  staffScene('campaigns', 'Staff', { ...tab('campaigns'), arrange: addNightlyCampaignOnce }),
  staffScene('campaign-form', 'Staff', { ...tab('campaigns'), ...sheet('staff.campaigns.create') }),
];
