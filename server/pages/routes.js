import { z } from 'zod';
import { LOCALES } from '../../rules/choices.js';
import { oneOf } from '../../rules/forms/fields.js';
import { pageForm } from '../../rules/forms/settings.js';
import { PAGE_SLUGS } from '../../rules/pages.js';
import { PUBLIC } from '../http/access.js';
import { done, listOf, time } from '../http/schemas.js';
import { withSeen } from '../http/stale-edits.js';
import { company } from '../settings/staff-routes.js';
import { pageHtml } from './html.js';
import { changePage, readPages } from './pages.js';

const page = z.object({
  slug: z.enum(PAGE_SLUGS),
  titleEn: z.string(),
  titleAr: z.string(),
  textEn: z.string(),
  textAr: z.string(),
  updatedAt: time.nullable().describe('Null while the page has its standard text'),
});

const params = z.object({ slug: oneOf(PAGE_SLUGS) });

export function pageRoutes(app, { db, clock }) {
  app.get(
    '/pages',
    { config: PUBLIC, schema: { response: { 200: listOf(page).extend({ company }) } } },
    () => readPages(db),
  );

  app.get(
    '/pages/:slug',
    {
      config: PUBLIC,
      schema: {
        summary: 'A page as HTML',
        params,
        querystring: z.object({ lang: oneOf(LOCALES).default('en') }),
      },
    },
    async ({ params: { slug }, query }, reply) =>
      reply.type('text/html; charset=utf-8').send(pageHtml(await readPages(db), slug, query.lang)),
  );

  app.patch(
    '/staff/pages/:slug',
    {
      config: { logAs: 'page_changed' },
      schema: { params, body: withSeen(pageForm.partial()), response: { 200: done } },
    },
    (request) =>
      request.commit(
        (trx) => changePage(trx, request.params.slug, request.body, clock.now()),
        () => ({ page: request.params.slug }),
      ),
  );
}
