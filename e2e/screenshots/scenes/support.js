import { doing, scene, sheet, staffScene, tab, type, withId } from '../steps.js';

export default [
  scene('tickets', 'Tickets', 'customer'),
  scene('tickets-empty', 'Tickets', 'newcomer'),
  scene(
    'ticket',
    'Ticket',
    'customer',
    withId((cast) => cast.busy.ticket),
  ),
  scene('ticket-new', 'NewTicket', 'guard'),
  scene('seller', 'Seller', 'guard'),
  scene(
    'seller-categories',
    'Seller',
    'guard',
    doing(
      type('support.seller.company', 'Falaj Trading'),
      type('support.seller.licenceNo', 'CN1234567'),
      'common.continue',
    ),
  ),
  scene('seller-status', 'Seller', 'customer'),
  staffScene('tickets', 'Staff', tab('tickets')),
  staffScene('applications', 'Staff', tab('applications')),
  staffScene('settings', 'Staff', tab('settings')),
  staffScene('log', 'Staff', tab('log')),
  staffScene('unsaved-question', 'Staff', {
    ...tab('settings'),
    ...sheet(
      'staff.settings.fee.change',
      (app) => app.page.getByRole('dialog').getByRole('textbox').fill('12'),
      'common.close',
      (app) => app.see('common.discard.title'),
    ),
  }),
  staffScene('tickets-answered', 'Staff', {
    ...tab('tickets'),
    act: (app) => app.radio('staff.statuses.answered').click(),
  }),
  staffScene(
    'ticket',
    'StaffTicket',
    withId((cast) => cast.busy.ticket),
  ),
];
