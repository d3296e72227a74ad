// Makes dist/demo, dist/fonts and dist/web, each unless it is newer than everything it is made from.
// Arguments go to `expo export`, such as --source-maps for a profile.
import { spawnSync } from 'node:child_process';
import { readdirSync, renameSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { precompress } from './precompress.mjs';

const OUTPUT = 'dist/web';
const DRAFT = 'dist/web-draft';
const FONTS = 'dist/fonts';
const PAGE = join(OUTPUT, 'index.html');

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file));

const sources = ['mobile', 'rules', 'scripts']
  .flatMap(filesIn)
  .filter((file) => !file.endsWith('.test.js'))
  .concat(
    'index.js',
    'app.json',
    'app.config.js',
    'babel.config.js',
    'metro.config.js',
    'package-lock.json',
  );

const isStale = (output, inputs) => changedAt(output) < Math.max(...inputs.map(changedAt));

if (
  isStale('dist/demo', [
    'server/demo/products.csv',
    'scripts/demo-pictures.mjs',
    'scripts/demo-drawings.mjs',
  ])
) {
  console.log("Drawing the demo's pictures…");
  await import('./demo-pictures.mjs');
}

const fontSources = ['scripts/web-fonts.mjs', 'mobile/theme/icons.json', 'package-lock.json'];

if (isStale(join(FONTS, 'Ionicons.json'), fontSources))
  await (await import('./web-fonts.mjs')).writeWebFonts(FONTS);

if (isStale(PAGE, sources)) {
  console.log('Building the web app. The first build takes about a minute…');
  const startedAt = new Date();
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    SLIM_FONTS: resolve(FONTS),
  };
  const { status } = spawnSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export',
      '--platform',
      'web',
      '--output-dir',
      DRAFT,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit', env },
  );
  if (status !== 0) process.exit(status ?? 1);
  await (await import('./offline-worker.mjs')).writeOfflineWorker(DRAFT);
  await precompress(filesIn(DRAFT).filter((file) => file.endsWith('.js')));
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(DRAFT, OUTPUT);
  // A file edited while the build ran must make it stale.
  utimesSync(PAGE, startedAt, startedAt);
}
