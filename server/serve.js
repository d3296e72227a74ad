import { access, constants, mkdir } from 'node:fs/promises';
import { buildApp } from './app.js';
import { addStandardCategories } from './catalogue/standard-categories.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { httpAcquirer } from './gateways/acquirer.js';
import { smtpEmail } from './gateways/email.js';
import { folderMediaStore } from './gateways/media-store.js';
import { httpSms } from './gateways/sms.js';
import { privateLogger } from './log.js';
import { prepareDatabase, runShop, withDatabase } from './start.js';

async function openMediaFolder(folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIR is not a folder that this user can write to (${cause.code}).`, {
      cause,
    });
  }
  return folderMediaStore(folder);
}

/** Production. `options` are the command line's, which win over the environment. */
export async function serve(options, clock = systemClock) {
  const { database, mediaDir, sms, email, acquirer, logLevel, ...settings } = readConfig(
    process.env,
  );
  const config = {
    ...settings,
    ...options,
    poolSize: database.poolSize,
    logger: privateLogger(logLevel),
  };
  const gateways = {
    sms: httpSms(sms),
    email: email && smtpEmail(email),
    acquirer: acquirer && httpAcquirer(acquirer),
    media: await openMediaFolder(mediaDir),
  };
  await withDatabase(database, async (db) => {
    await prepareDatabase(db, { kind: 'production', secret: config.secret });
    await addStandardCategories(db);
    const services = { db, clock, gateways, config };
    await runShop(services, await buildApp(services), config);
  });
}
