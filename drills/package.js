// Installs the package outside the checkout: from its tarball, or with --git from the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { buy, fetchFrom, signInByPhone } from '../server/demo/driver.js';
import { cashback, startServer } from '../server/testing/command.js';

const checkout = fileURLToPath(new URL('..', import.meta.url));
const fromGit = process.argv.includes('--git');

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function pack(folder) {
  const printed = npm(checkout, 'pack', '--silent', '--pack-destination', folder);
  return join(folder, printed.trim().split('\n').at(-1));
}

const readJson = (...path) => JSON.parse(readFileSync(join(...path)));

/** What was installed at a version that the lockfile does not have. */
function untestedPackages(installed) {
  const nameOf = (path) => path.split('node_modules/').at(-1);
  const { packages } = readJson(checkout, 'package-lock.json');
  const tested = Object.entries(packages).map(
    ([path, { version }]) => `${nameOf(path)}@${version}`,
  );
  // sharp is not bundled, since its binaries are the platform's. It picks its own few helpers.
  const helpers = Object.keys(packages['node_modules/sharp'].dependencies);
  return readdirSync(installed, { recursive: true })
    .filter((file) => /node_modules\/(?:@[^/]+\/)?[^/]+\/package\.json$/.test(file))
    .map((file) => readJson(installed, file))
    .filter(({ name }) => !helpers.includes(name))
    .map(({ name, version }) => `${name}@${version}`)
    .filter((release) => !tested.includes(release));
}

test(`from ${fromGit ? 'a git URL' : 'the tarball'}, the demo serves the app and takes an order`, async (t) => {
  const cwd = mkdtempSync(join(tmpdir(), 'cashback-package-'));
  t.after(() => rmSync(cwd, { recursive: true, force: true, maxRetries: 3 }));
  const source = fromGit ? `git+${pathToFileURL(checkout)}` : pack(cwd);
  const strictly = ['--install-links', '--no-audit', '--engine-strict'];
  npm(cwd, 'install', '--global', ...strictly, '--prefix', cwd, source);

  const installed = join(cwd, 'lib/node_modules/cashback-online-marketplace');
  const strays = readdirSync(installed, { recursive: true }).filter(
    (file) =>
      !file.startsWith('node_modules') &&
      /\.test\.js$|^(?:server\/testing|mobile|drills|e2e|\.env|\.data)/.test(file),
  );
  assert.deepEqual(strays, []);
  assert.deepEqual(untestedPackages(installed), []);

  const options = { cwd, command: [join(cwd, 'bin/cashback')] };
  const demo = await startServer(['demo'], options);
  t.after(() => demo.stop('SIGKILL'));
  const page = await (await fetch(demo.origin)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  for (const path of [script, '/docs', '/docs/json'])
    assert.equal((await fetch(demo.origin + path)).status, 200, path);

  const shopper = await signInByPhone(fetchFrom(demo.origin), '+971551234567');
  const [product] = (await shopper.get('/products?inStock=true')).items;
  const picture = await fetch(`${demo.origin}/media/${product.imageIds[0]}`);
  assert.equal(picture.headers.get('content-type'), 'image/webp');
  assert.equal((await buy(shopper, [[product]])).status, 'placed');

  assert.equal((await demo.stop()).status, 0);
  const audit = await cashback(['audit', '--data-dir', '.data'], options);
  assert.equal(audit.status, 0, audit.output);
});
