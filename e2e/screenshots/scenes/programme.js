import { sheet, staffScene, tab } from '../steps.js';

export default [
  staffScene('withdrawals', 'Staff', tab('withdrawals')),
  staffScene('campaigns', 'Staff', tab('campaigns')),
  staffScene('campaign-form', 'Staff', { ...tab('campaigns'), ...sheet('staff.campaigns.create') }),
];
