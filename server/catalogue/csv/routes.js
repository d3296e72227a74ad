import { PassThrough, Readable } from 'node:stream';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { MAX_IMPORT_MB } from '../../../rules/forms/catalogue.js';
import { flag } from '../../../rules/forms/fields.js';
import { dubaiDay } from '../../../rules/time.js';
import { sendCsv } from '../../csv.js';
import { digest } from '../../digest.js';
import { errorReply } from '../../http/errors.js';
import { count } from '../../http/schemas.js';
import { uploadSchema, uploadedFile, withUploads } from '../../http/uploads.js';
import { TEMPLATE, exportProducts } from './export.js';
import { importProducts, previewImport } from './import.js';

const shownRows = z.array(
  z.object({
    row: count,
    sku: z.string(),
    titleEn: z.string(),
    titleAr: z.string().nullish(),
    priceAed: z.string(),
    cells: z.array(z.object({ column: z.string(), from: z.string().optional(), to: z.string() })),
  }),
);

const outcome = z.object({
  created: count,
  updated: count,
  unchanged: count,
  ignoredColumns: z.array(z.string()).optional(),
});

const previewed = outcome.extend({
  plan: z.string().describe('Sent with the import, it makes sure that this is what happens'),
  added: shownRows,
  changed: shownRows,
  changedColumns: z.array(z.object({ column: z.string(), rows: count })),
  onSaleWithoutPicture: count,
});

const fileSchema = (summary, reply) => ({
  ...uploadSchema(summary, reply),
  description:
    'With progress=true the reply is lines of JSON: {percent} as it goes, then the result or {error}.',
  querystring: z.object({ progress: flag.default(false), plan: z.hash('sha256').optional() }),
});

/** Progress travels in the reply itself, so it needs no state that processes would have to share. */
async function withProgress(request, reply, work) {
  const lines = new PassThrough();
  const write = (value) => lines.write(`${JSON.stringify(value)}\n`);
  let shown;
  // The reply starts with the first progress, when the write has been committed to.
  await new Promise((start) => {
    work((percent) => start(percent !== shown && write({ percent: (shown = percent) })))
      .then(write, (error) => write(errorReply(error, request.log).body))
      .finally(() => start(lines.end()));
  });
  return reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(lines);
}

export function csvRoutes(app, { db, clock }) {
  const today = () => dubaiDay(clock.now());
  // One file at a time is in memory, and holds a connection.
  const imports = new Mutex();

  /** Adds a route that gives its file's bytes to `read(request, bytes, onProgress)`. */
  const fileRoute = (url, options, read) =>
    withUploads(app, (uploads) =>
      uploads.post(url, options, async (request, reply) => {
        const file = await uploadedFile(request, MAX_IMPORT_MB);
        const work = (onProgress) =>
          imports.runExclusive(async () => read(request, await file.take(), onProgress));
        return request.query.progress ? withProgress(request, reply, work) : work(() => {});
      }),
    );

  fileRoute(
    '/staff/products/import/preview',
    {
      config: { readOnly: true, keyless: 'It saves nothing' },
      schema: fileSchema('Says what an import would do', previewed),
    },
    (_request, bytes, onProgress) => previewImport(db, bytes, today(), onProgress),
  );

  fileRoute(
    '/staff/products/import',
    {
      config: { logAs: 'products_imported' },
      schema: fileSchema('Imports products from CSV', outcome),
    },
    (request, bytes, onProgress) => {
      // What an Idempotency-Key is held to.
      request.body = { file: digest(bytes) };
      return request.commit(
        (trx) => importProducts(trx, bytes, today(), onProgress, request.query.plan),
        (result) => result,
      );
    },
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
