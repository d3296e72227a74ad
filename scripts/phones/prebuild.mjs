// `expo prebuild`, with the same arguments. On its own it adds expo, react and react-native to
// `dependencies`, which are the server's, and it has no option to leave them alone.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const manifest = readFileSync('package.json');
const { status } = spawnSync(
  process.execPath,
  ['node_modules/expo/bin/cli', 'prebuild', '--no-install', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
writeFileSync('package.json', manifest);
process.exitCode = status ?? 1;
