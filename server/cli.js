#!/usr/bin/env node
// Each command imports its own code, so that none pays for another's at the start.
import { InvalidArgumentError, program } from 'commander';
import { readPhone } from '../rules/typed.js';

function portNumber(text) {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a whole number up to 65535.');
}

function wholeNumber(text) {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number from 1 to 999999999.');
}

function phoneNumber(parts) {
  const { value } = readPhone(parts.join(' '));
  if (!value) throw new Error('Give a UAE mobile number, such as 050 123 4567.');
  return value;
}

const NO_IP_LIMIT = ['--no-ip-limit', 'no limits per network address, for load tests'];
const DEMO_FOLDER = ['--data-dir <folder>', "a stopped demo's folder, in place of DATABASE_URL"];

program
  .name('cashback')
  .description('The Cashback Online Marketplace server')
  .showHelpAfterError('(--help lists the options)');

program
  .command('demo')
  .description('run the whole product with demo data, a fixed code and test cards')
  .option('--port <port>', 'the port to listen on', portNumber, 3000)
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option('--data-dir <folder>', 'where the embedded database and photos are kept', '.data')
  .option('--memory', 'keep nothing after the process ends')
  .option('--bare', 'only the categories and the staff account')
  .option(...NO_IP_LIMIT)
  .action(async (options) => (await import('./demo/start.js')).startDemo(options));

program
  .command('serve')
  .description('run a real shop; with no settings, it lists those that it needs')
  .option('--port <port>', 'the port to listen on (default: PORT, or 3000)', portNumber)
  .option('--host <host>', 'the address to listen on (default: HOST, or 127.0.0.1)')
  .option(...NO_IP_LIMIT)
  .action(async (options) => (await import('./serve.js')).serve(options));

const staff = program.command('staff').description('grant or end the staff role');

for (const [verb, description] of [
  ['add', 'make this number staff, with a new account if it has none'],
  ['remove', 'end the staff role at once; the account stays, as a shopper'],
]) {
  staff
    .command(`${verb} <phone...>`)
    .description(description)
    .option(...DEMO_FOLDER)
    .action(async (parts, options) =>
      (await import('./staff-command.js')).changeStaff(phoneNumber(parts), verb === 'add', options),
    );
}

const reviewer = program.command('reviewer').description("let the app stores' reviewers sign in");

reviewer
  .command('add <phone...>')
  .description("give this shopper's account a standing code, in place of any earlier one")
  .option(...DEMO_FOLDER)
  .action(async (parts, options) =>
    (await import('./staff-command.js')).giveReviewCode(phoneNumber(parts), options),
  );

reviewer
  .command('remove')
  .description('end the standing code and its sessions')
  .option(...DEMO_FOLDER)
  .action(async (options) => (await import('./staff-command.js')).endReviewCode(options));

program
  .command('audit')
  .description('recompute every balance, tier, refund and total; exit 1 on a mismatch')
  .option(...DEMO_FOLDER)
  .action(async (options) => (await import('./audit/command.js')).runAudit(options));

program
  .command('after-restore')
  .description('end all sessions, and skip the numbers that were issued after the backup')
  .option('--skip <count>', 'how many numbers to skip', wholeNumber, 1_000_000)
  .action(async (options) => (await import('./restore-command.js')).afterRestore(options));

await program.parseAsync().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
