import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES } from '../../../../rules/choices.js';
import * as statuses from '../../../../rules/statuses.js';
import { showLanguage } from '../../../i18n';
import { describeMessage, targetOf } from './messages';

jest.mock('../../../device/direction');

const SERVER = join(__dirname, '../../../../server');

const reached = (kind, steps) =>
  Object.values(steps).flatMap((to) => to.map((one) => `${kind}_${one}`));

const announced = readdirSync(SERVER, { recursive: true })
  .filter((file) => /(?<!\.test)\.js$/.test(file))
  .flatMap(
    (file) =>
      readFileSync(join(SERVER, file), 'utf8').match(
        /(?:announce(?:As:|\()|tell\(|queueAnnouncement\().*/g,
      ) ?? [],
  )
  .flatMap((line) => line.match(/(?<=')[a-z]+_[a-z_]+(?=')/g) ?? []);

const CODES = [
  ...reached('order', statuses.orderSteps('card')),
  ...reached('return', statuses.RETURN_STEPS),
  ...reached('withdrawal', statuses.WITHDRAWAL_STEPS),
  ...reached('application', statuses.APPLICATION_STEPS),
  ...statuses.TICKET_STATUSES.map((status) => `ticket_${status}`),
  ...announced,
  ...['tier_rose', 'tier_dropped', 'account_suspended', 'account_restored'],
];

const facts = {
  orderNumber: 100001,
  ticketNumber: 1001,
  points: 300,
  tier: 'queen',
  amountAed: '60.00',
  company: 'Saqr',
  orders: 2,
  name: 'Eid',
  bonusMultiplier: 2,
  startsAt: '2027-02-01T08:00:00Z',
  differences: [{ path: 'tiers.guard.fromPoints', before: 5000, after: 3000 }],
};

test.each(LOCALES)('every code that the server sends is worded in %s', async (language) => {
  await showLanguage(language);
  const unknown = describeMessage({ code: 'from_the_future', facts });
  expect(announced).toEqual(expect.arrayContaining(['points_cleared', 'terms_changed']));
  for (const code of CODES) {
    const { title, text } = describeMessage({ code, facts });
    expect([code, title]).not.toEqual([code, unknown.title]);
    expect(title + text).not.toMatch(/\{\{|inbox\.|queen/);
  }
});

test.each([
  [{ orderId: 'o', facts: {} }, 'Order', { id: 'o' }],
  [{ entryId: 'e', facts: {} }, 'Receipt', { id: 'e' }],
  [{ facts: { ticketId: 't' } }, 'Ticket', { id: 't' }],
  [{ facts: { withdrawalId: 'w' } }, 'Withdraw', undefined],
  [{ facts: { applicationId: 'a' } }, 'Seller', undefined],
  [{ facts: { termsId: 't' } }, 'HowRewardsWork', undefined],
  [{ code: 'account_suspended', facts: {} }, 'Rewards', undefined],
  [{ facts: {} }, 'Inbox', undefined],
])('%j opens %s', (message, screen, params) => {
  expect(targetOf(message)).toEqual({ screen, params });
});
