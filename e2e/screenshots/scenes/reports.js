import { staffScene, tab, withId } from '../steps.js';

export default [
  staffScene('overview', 'Staff', tab('overview')),
  staffScene('shoppers', 'Staff', tab('shoppers')),
  staffScene(
    'shopper',
    'StaffShopper',
    withId((cast) => cast.queen.user),
  ),
  staffScene('receipt', 'StaffReceipt', {
    params: ({ busy }) => ({ id: busy.shopper.user.id, entryId: busy.grant.id }),
  }),
];
