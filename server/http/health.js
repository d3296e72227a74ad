import { sql } from 'kysely';
import { z } from 'zod';
import { PUBLIC } from './access.js';

const OK = { status: 'ok' };

const probe = (summary) => ({
  config: PUBLIC,
  exposeHeadRoute: true,
  logLevel: 'warn',
  schema: { summary, response: { 200: z.object({ status: z.string() }) } },
});

export function healthRoutes(app, { db }) {
  app.get('/health', probe('The process has started and answers'), () => OK);

  app.get('/ready', probe('The database answers too; 503 if not'), async () => {
    await sql`select 1`.execute(db);
    return OK;
  });
}
