import { Readable } from 'node:stream';
import { z } from 'zod';
import { STATEMENT_FILES, periodQuery } from '../../rules/forms/reports.js';
import { termsChangesForm } from '../../rules/forms/terms.js';
import { dubaiDay } from '../../rules/time.js';
import { sendCsv } from '../csv.js';
import { listOf, wholeList } from '../http/schemas.js';
import { describeProgramme } from './programme.js';
import { replay } from './replay/replay.js';
import { finding, programme, replayProgress, replayed, statement, trends } from './schemas.js';
import { statementLines } from './statement-csv.js';
import { periodOf, statementFor } from './statement.js';
import { describeTrends } from './trends.js';
import { listAccountsToWatch } from './watch-list.js';

export function reportRoutes(app, services) {
  const { db, clock } = services;
  const report = (url, summary, reply, read, querystring) =>
    app.get(
      url,
      { schema: { summary, ...(querystring && { querystring }), response: { 200: reply } } },
      read,
    );

  report('/staff/programme', 'Members per tier, and what the shop owes them', programme, () =>
    describeProgramme(services),
  );

  report('/staff/trends', 'The programme, month by month', trends, () => describeTrends(services));

  report('/staff/watch-list', 'Accounts to look at', listOf(finding), async () =>
    wholeList(await listAccountsToWatch(db)),
  );

  report(
    '/staff/statement',
    "A period's points, wallet credit and trade",
    statement,
    ({ query }) => statementFor(services, periodOf(query, clock.now())),
    periodQuery,
  );

  app.get(
    '/staff/statement/:file',
    {
      schema: {
        summary: 'The statement, or the records behind it, as CSV',
        params: z.object({ file: z.enum(STATEMENT_FILES) }),
        querystring: periodQuery,
      },
    },
    ({ params: { file }, query }, reply) => {
      const period = periodOf(query, clock.now());
      const lines = Readable.from(statementLines(services, period, file), { objectMode: false });
      return sendCsv(reply, `statement-${dubaiDay(period.from)}-${file}`, lines);
    },
  );

  app.post(
    '/staff/terms/replay',
    {
      config: { readOnly: true },
      schema: {
        summary: "What these changes to the terms would have done to the shop's history",
        description: 'After a 202, send the same body again at once: it works only while asked.',
        body: termsChangesForm,
        response: { 200: replayed, 202: replayProgress },
      },
    },
    async ({ body }, reply) => {
      const result = await replay(services, body);
      return reply.code(result.draft ? 200 : 202).send(result);
    },
  );
}
