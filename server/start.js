// The steps that `serve` and `demo` share.
import closeWithGrace from 'close-with-grace';
import { rebuildSearchIndex } from './catalogue/search/rebuild.js';
import { requireDurableCommits, requireUnicode } from './db/checks.js';
import { openDatabase } from './db/connection.js';
import { claimDatabase } from './db/installation.js';
import { migrate } from './db/migrate.js';
import { startJobs } from './jobs.js';

// Longer than the slowest request, which waits for two tries at a gateway.
const SHUTDOWN_MS = 20_000;
const IDLE_SWEEP_MS = 50;

/** Runs `work` with the database open, and closes it if that fails, which frees a data folder. */
export async function withDatabase(location, work) {
  const db = await openDatabase(location);
  try {
    return await work(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Checks that the database is fit to be of this `kind`, and brings its tables up to date. */
export async function prepareDatabase(db, { kind, secret }) {
  if (kind === 'production') await requireDurableCommits(db);
  await requireUnicode(db);
  await claimDatabase(db, kind, secret);
  await migrate(db);
  await rebuildSearchIndex(db);
}

function listenProblem({ code, message }, { host, port }) {
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Choose another with --port.`;
  if (code === 'EACCES') return `This user may not use port ${port}. Choose another with --port.`;
  if (['EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN'].includes(code))
    return `${host} is not an address of this machine. Choose another with --host.`;
  return message;
}

/** Listens and runs the jobs. On a signal, it finishes what it has begun and then exits. */
export async function runShop(services, app, { host, port, jobs }) {
  services.log = app.log;
  const address = await app.listen({ host, port }).catch((cause) => {
    throw new Error(listenProblem(cause, { host, port }), { cause });
  });
  const stopJobs = startJobs(services, jobs);
  closeWithGrace({ delay: SHUTDOWN_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.fatal({ err }, 'crashed');
    else app.log.info({ signal }, 'stopping');
    // A kept-alive connection whose request ends after the close would hold the server open.
    setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
    await Promise.all([app.close(), stopJobs()]);
    await services.db.destroy();
  });
  return address;
}
