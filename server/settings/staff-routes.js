import { z } from 'zod';
import { settingsForm } from '../../rules/forms/settings.js';
import { count, money, time } from '../http/schemas.js';
import { withSeen } from '../http/stale-edits.js';
import { changeSettings, readSettings } from './settings.js';

const words = z.string().nullable();

export const company = z.object({
  legalName: words,
  legalNameAr: words,
  legalAddress: words,
  legalAddressAr: words,
  trn: words.describe('The tax registration number. Without one, invoices show no VAT'),
});

const settings = company.extend({
  launchPeriodEndsAt: time.nullable(),
  deliveryFeeAed: money,
  maxOpenCashOrders: count,
  returnInstructionsEn: words,
  returnInstructionsAr: words,
});

export function staffSettingsRoutes(app, { db }) {
  const response = { 200: settings };

  app.get('/staff/settings', { schema: { response } }, () => readSettings(db));

  app.patch(
    '/staff/settings',
    { config: { logAs: 'settings_changed' }, schema: { body: withSeen(settingsForm), response } },
    (request) => request.commit((trx) => changeSettings(trx, request.body)),
  );
}
