import { existsSync } from 'node:fs';
import { addReviewer, removeReviewer } from './accounts/reviewers.js';
import { setStaffRole } from './accounts/users.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { kindOfDatabase } from './db/installation.js';
import { prepareDatabase, withDatabase } from './start.js';

function locate(dataDir) {
  if (!dataDir) return readConfig(process.env, ['DATABASE_URL']).database;
  if (!existsSync(dataDir)) throw new Error(`There is no demo in ${dataDir}.`);
  return { dataDir };
}

/** Runs `work` on a real shop or a demo, and prints what it says. */
const runCommand = ({ dataDir }, work) =>
  withDatabase(locate(dataDir), async (db) => {
    const isDemo = Boolean(dataDir) || (await kindOfDatabase(db)) === 'demo';
    const config = isDemo
      ? (await import('./demo/stand-ins.js')).demoConfig
      : readConfig(process.env, ['SECRET']);
    const kind = isDemo ? 'demo' : 'production';
    await prepareDatabase(db, { kind, secret: config.secret });
    const outcome = await work({ db, clock: systemClock, config });
    await db.destroy();
    console.log(outcome);
  });

export const changeStaff = (phone, isStaff, options) =>
  runCommand(options, async (services) => {
    await setStaffRole(services, phone, isStaff);
    return isStaff ? `${phone} is staff.` : `${phone} is no longer staff.`;
  });

export const giveReviewCode = (phone, options) =>
  runCommand(
    options,
    async (services) => `${phone} signs in with the code ${await addReviewer(services, phone)}.`,
  );

export const endReviewCode = (options) =>
  runCommand(options, async (services) => {
    const phone = await removeReviewer(services);
    return phone ? `${phone} has no code of its own now.` : 'No account has a code of its own.';
  });
