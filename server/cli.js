#!/usr/bin/env node
import { program } from 'commander';

program.name('cashback').description('The Cashback Online Marketplace server');

program
  .command('demo')
  .description('run the whole product with demo data, a fixed code and test cards')
  .option('--port <port>', 'the port to listen on', Number, 3000)
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option('--data-dir <folder>', 'where the embedded database and photos are kept', '.data')
  .option('--memory', 'keep nothing after the process ends')
  .option('--bare', 'only the categories and the staff account')
  .option('--no-ip-limit', 'no limits per network address, for load tests')
  .action(async (options) => (await import('./demo/start.js')).startDemo(options));

await program.parseAsync().catch((error) => program.error(error.message));
