import { existsSync } from 'node:fs';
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

/** `cashback staff add|remove`, for a real shop or a demo. */
export const changeStaff = (phone, isStaff, { dataDir }) =>
  withDatabase(locate(dataDir), async (db) => {
    const isDemo = Boolean(dataDir) || (await kindOfDatabase(db)) === 'demo';
    const config = isDemo
      ? (await import('./demo/stand-ins.js')).demoConfig
      : readConfig(process.env, ['SECRET']);
    const kind = isDemo ? 'demo' : 'production';
    await prepareDatabase(db, { kind, secret: config.secret });
    await setStaffRole({ db, clock: systemClock, config }, phone, isStaff);
    await db.destroy();
    console.log(isStaff ? `${phone} is staff.` : `${phone} is no longer staff.`);
  });
