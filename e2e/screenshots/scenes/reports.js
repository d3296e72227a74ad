import { doing, see, sheet, staffScene, tab, type, withId } from '../steps.js';

const lowerGuard = type('staff.terms.fields.fromPoints', '3000');
const queen = withId((cast) => cast.queen.user);

export default [
  staffScene('overview', 'Staff', tab('overview')),
  staffScene('shoppers', 'Staff', tab('shoppers')),
  staffScene('watch', 'Staff', tab('watch')),
  staffScene('statement', 'Staff', { ...tab('statement'), ...doing('staff.statement.earlier') }),
  staffScene('statement-days', 'Staff', {
    ...tab('statement'),
    ...sheet('staff.statement.otherDays'),
  }),
  staffScene('terms', 'Staff', {
    ...tab('terms'),
    ...doing(lowerGuard, see('staff.replay.draft')),
  }),
  staffScene('terms-milestones', 'Staff', {
    ...tab('terms'),
    ...doing((app) => app.radio('staff.terms.sections.milestones').click()),
  }),
  staffScene('terms-publish', 'Staff', {
    ...tab('terms'),
    ...sheet(lowerGuard, 'staff.terms.publish'),
  }),
  staffScene('shopper', 'StaffShopper', queen),
  staffScene('shopper-friends', 'StaffShopper', {
    ...queen,
    ...sheet((app) => app.text('staff.shoppers.friends').click()),
  }),
  staffScene('shopper-move', 'StaffShopper', { ...queen, ...sheet('staff.movePhone.action') }),
  staffScene('receipt', 'StaffReceipt', {
    params: ({ busy }) => ({ id: busy.shopper.user.id, entryId: busy.grant.id }),
  }),
];
