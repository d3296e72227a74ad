// Runs a command with TEST_DATABASE_URL set to a PostgreSQL server that lasts as long as it does.
import { spawnSync } from 'node:child_process';
import { startCluster } from '../drills/harness/postgres.js';

const [command, ...args] = process.argv.slice(2);
const cluster = await startCluster();
const env = { ...process.env, TEST_DATABASE_URL: await cluster.createDatabase('tests') };
const { status } = spawnSync(command, args, { stdio: 'inherit', env });
await cluster.remove();
process.exit(status ?? 1);
