import { PassThrough, Readable } from 'node:stream';
import { z } from 'zod';
import { MAX_IMPORT_MB } from '../../../rules/forms/catalogue.js';
import { flag } from '../../../rules/forms/fields.js';
import { dubaiDay } from '../../../rules/time.js';
import { digest } from '../../digest.js';
import { errorReply } from '../../http/errors.js';
import { count } from '../../http/schemas.js';
import { uploadSchema, uploadedFile, withUploads } from '../../http/uploads.js';
import { TEMPLATE, exportProducts } from './export.js';
import { importProducts } from './import.js';

const importSchema = {
  ...uploadSchema(
    'Imports products from CSV',
    z.object({ created: count, updated: count, ignoredColumns: z.array(z.string()).optional() }),
  ),
  description:
    'With progress=true the reply is lines of JSON: {percent} as it goes, then the result or {error}.',
  querystring: z.object({ progress: flag.default(false) }),
};

/** Progress travels in the reply itself, so it needs no state that processes would have to share. */
function withProgress(request, reply, work) {
  const lines = new PassThrough();
  const write = (value) => lines.write(`${JSON.stringify(value)}\n`);
  work((percent) => write({ percent }))
    .then(write, (error) => write(errorReply(error, request.log).body))
    .finally(() => lines.end());
  return reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(lines);
}

const sendCsv = (reply, name, content) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(content);

export function csvRoutes(app, { db, clock }) {
  const today = () => dubaiDay(clock.now());

  withUploads(app, (uploads) =>
    uploads.post(
      '/staff/products/import',
      { config: { logAs: 'products_imported' }, schema: importSchema },
      async (request, reply) => {
        const bytes = await uploadedFile(request, MAX_IMPORT_MB);
        // What an Idempotency-Key is held to.
        request.body = { file: digest(bytes) };
        const run = (onProgress) =>
          request.commit(
            (trx) => importProducts(trx, bytes, today(), onProgress),
            (result) => result,
          );
        return request.query.progress ? withProgress(request, reply, run) : run(() => {});
      },
    ),
  );

  app.get(
    '/staff/products/export',
    { schema: { summary: 'Every product, as CSV' } },
    (_request, reply) =>
      sendCsv(
        reply,
        `products-${today()}`,
        Readable.from(exportProducts(db), { objectMode: false }),
      ),
  );

  app.get(
    '/staff/products/template',
    { schema: { summary: 'The header row of an import, as CSV' } },
    (_request, reply) => sendCsv(reply, 'products-template', TEMPLATE),
  );
}
