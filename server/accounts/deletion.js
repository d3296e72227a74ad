import { OPEN_ORDER_STATUSES, RETURN_STEPS, openStatuses } from '../../rules/statuses.js';
import { anyRow, probeEach, whereGiven } from '../db/helpers.js';
import { forgetReplies } from '../http/idempotency.js';
import { conflict } from '../http/errors.js';
import { erasePhotos } from '../media/photos.js';
import { eraseNotifications } from '../notifications/notify.js';
import { emptyCart } from '../orders/cart.js';
import { anonymiseOrders } from '../orders/store.js';
import { eraseCardDigits } from '../payments/payments.js';
import { isMoneyOwed } from '../payments/refunds.js';
import { eraseStaffReasons } from '../rewards/grants.js';
import { forfeitBalances } from '../rewards/redemption.js';
import { closeMember } from '../rewards/members.js';
import { eraseBankDetails, unpaidWithdrawals } from '../rewards/withdrawals.js';
import { eraseApplications } from '../sellers/applications.js';
import { eraseTickets } from '../support/tickets.js';
import { eraseAddresses } from './addresses.js';
import { keepRestrictions } from './restrictions.js';
import { signOutDevices } from './sessions.js';
import { eraseStaffLog } from './staff-log.js';
import { findUser, retirePhone, updateUser } from './users.js';

const ERASERS = [
  // First, while the records that the log names still exist.
  eraseStaffLog,
  closeMember,
  eraseAddresses,
  emptyCart,
  anonymiseOrders,
  eraseBankDetails,
  eraseStaffReasons,
  eraseCardDigits,
  eraseTickets,
  eraseApplications,
  eraseNotifications,
  erasePhotos,
  forgetReplies,
];

const PERSONAL_FIELDS = [
  'phone',
  'provedEmail',
  'email',
  'name',
  'birthday',
  'gender',
  'referralCode',
  'reviewCodeHash',
];

const anyOpen = (table, statuses) => (db, userId) =>
  anyRow(
    probeEach(db, statuses, 'text', (status) =>
      whereGiven(db.selectFrom(table).select('status'), { userId, status }),
    ),
  );

export const OBSTACLES = {
  order: anyOpen('orders', OPEN_ORDER_STATUSES),
  return: anyOpen('returnRequests', openStatuses(RETURN_STEPS)),
  withdrawal: (db, userId) => anyRow(unpaidWithdrawals(db, userId)),
  refund: isMoneyOwed,
};

/** The kinds of OBSTACLES that the shopper still has open. */
export async function deletionObstacles(db, userId) {
  const open = [];
  for (const [kind, isOpen] of Object.entries(OBSTACLES))
    if (await isOpen(db, userId)) open.push(kind);
  return open;
}

/** The session of `token` stays, only to be told that its account is gone. */
export async function deleteAccount(trx, config, member, token) {
  const { userId, now } = member;
  const open = await deletionObstacles(trx, userId);
  if (open.length > 0)
    throw conflict('account_in_use', `Still open: ${open.join(', ')}.`, { open });
  const { phone } = await findUser(trx, { id: userId });
  if (phone) {
    await retirePhone(trx, config, phone);
    await keepRestrictions(trx, config, member, phone);
  }
  await forfeitBalances(trx, member);
  await signOutDevices(trx, userId, token);
  for (const erase of ERASERS) await erase(trx, userId);
  const erased = Object.fromEntries(PERSONAL_FIELDS.map((field) => [field, null]));
  await updateUser(trx, userId, { ...erased, role: 'shopper', deletedAt: now });
}
