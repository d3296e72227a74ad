// Builds what the package ships, for `npm pack` and for an install from a git URL.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// npm prints the tarball's name on stdout, so progress goes to stderr.
const run = (...script) => execFileSync(process.execPath, script, { stdio: ['ignore', 2, 2] });

// A global install from git leaves its clone without the tools to build with.
if (!existsSync('node_modules/expo')) run('scripts/install.mjs', '--anyway');
run('scripts/build.mjs');
