import { z } from 'zod';
import { settingsForm } from '../../rules/forms/rewards.js';
import { PUBLIC } from '../http/access.js';
import { facts, money, time } from '../http/schemas.js';
import { liveCampaigns } from '../rewards/campaigns.js';
import { campaign, terms } from '../rewards/schemas.js';
import { currentTerms } from '../rewards/terms.js';
import { changeSettings, readSettings } from './settings.js';

const settings = z.object({ launchPeriodEndsAt: time.nullable(), deliveryFeeAed: money });

const shopFront = settings.extend({
  now: time,
  cardPayments: z.boolean(),
  emailSignIn: z.boolean(),
  terms: terms.describe('In force'),
  comingTerms: z.array(terms).describe('Scheduled, the soonest first'),
  campaigns: z.array(campaign).describe('Running or still to come'),
  demo: facts.nullable().describe("The demo's sign-ins; null in production"),
});

export function shopRoutes(app, { db, clock, gateways, demo }) {
  app.get('/shop', { config: PUBLIC, schema: { response: { 200: shopFront } } }, async () => {
    const now = clock.now();
    return {
      ...(await readSettings(db)),
      now,
      cardPayments: Boolean(gateways.acquirer),
      emailSignIn: Boolean(gateways.email),
      ...(await currentTerms(db, now)),
      campaigns: await liveCampaigns(db, now),
      demo: demo ?? null,
    };
  });

  app.get('/staff/settings', { schema: { response: { 200: settings } } }, () => readSettings(db));

  app.patch(
    '/staff/settings',
    {
      config: { logAs: 'settings_changed' },
      schema: { body: settingsForm, response: { 200: settings } },
    },
    (request) => request.commit((trx) => changeSettings(trx, request.body)),
  );
}
