import { doing, scene, see, sheet, staffScene, tab, type, withId } from '../steps.js';

const cutOffWrites = ({ page }) => page.route(/\/(tickets|settle)$/, (call) => call.abort());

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
  scene('legal-text', 'Page', 'guard', { params: () => ({ slug: 'delete-account' }) }),
  staffScene('pages', 'Staff', tab('pages')),
  staffScene('page-edit', 'Staff', { ...tab('pages'), ...sheet('common.edit') }),
  staffScene('settings-company', 'Staff', {
    ...tab('settings'),
    ...sheet('staff.settings.company.change'),
  }),
  scene(
    'write-unknown',
    'NewTicket',
    'guard',
    doing(
      cutOffWrites,
      (app) => app.radio('support.topics.other').click(),
      type('support.message', 'Hello'),
      'support.send',
      see('common.writes.unknown'),
      (app) => app.page.reload(),
      see('common.writes.unknown'),
    ),
  ),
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
