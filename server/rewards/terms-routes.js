import { z } from 'zod';
import { publishTermsForm } from '../../rules/forms/terms.js';
import { PUBLIC } from '../http/access.js';
import { idParams, listOf, time, wholeList } from '../http/schemas.js';
import { listTerms, publishTerms, withdrawTerms } from './publishing.js';
import { milestone, terms } from './schemas.js';
import { SUGGESTED_MILESTONES, readTerms } from './terms.js';

const history = listOf(
  terms.extend({
    status: z.enum(['past', 'in_force', 'scheduled', 'withdrawn']),
    publishedAt: time.nullable().describe('Null for the first terms'),
    publishedByName: z.string().nullable(),
    publishedByPhone: z.string().nullable(),
  }),
).extend({ suggestedMilestones: z.array(milestone) });

export function termsRoutes(app, { db, clock }) {
  const response = { 200: terms };

  app.get('/terms/:id', { config: PUBLIC, schema: { params: idParams, response } }, ({ params }) =>
    readTerms(db, params.id),
  );

  app.get('/staff/terms', { schema: { response: { 200: history } } }, async () => ({
    ...wholeList(await listTerms(db, clock.now())),
    suggestedMilestones: SUGGESTED_MILESTONES,
  }));

  app.post(
    '/staff/terms',
    {
      config: { logAs: 'terms_published' },
      schema: {
        summary: 'Publishes terms. What is left out carries over from those that they follow',
        body: publishTermsForm,
        response,
      },
    },
    (request) =>
      request.commit(
        (trx) => publishTerms(trx, clock, request.user, request.body),
        ({ startsAt, differences }) => ({ startsAt, differences }),
      ),
  );

  app.post(
    '/staff/terms/:id/withdraw',
    { config: { logAs: 'terms_withdrawn' }, schema: { params: idParams, response } },
    (request) =>
      request.commit(
        (trx) => withdrawTerms(trx, clock, request.params.id),
        ({ startsAt }) => ({ startsAt }),
      ),
  );
}
