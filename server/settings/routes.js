import { z } from 'zod';
import { PUBLIC } from '../http/access.js';
import { facts, money, time } from '../http/schemas.js';
import { liveCampaigns } from '../rewards/campaigns.js';
import { campaign, terms } from '../rewards/schemas.js';
import { currentTerms } from '../rewards/terms.js';
import { readSettings } from './settings.js';
import { staffSettingsRoutes } from './staff-routes.js';

const shopFront = z.object({
  launchPeriodEndsAt: time.nullable(),
  deliveryFeeAed: money,
  now: time,
  cardPayments: z.boolean(),
  emailSignIn: z.boolean(),
  terms: terms.describe('In force'),
  comingTerms: z.array(terms).describe('Scheduled, the soonest first'),
  campaigns: z.array(campaign).describe('Running or still to come'),
  demo: facts.nullable().describe("The demo's sign-ins; null in production"),
});

export function shopRoutes(app, services) {
  const { db, clock, gateways, demo } = services;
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

  staffSettingsRoutes(app, services);
}
