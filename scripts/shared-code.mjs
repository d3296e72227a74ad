import { readFileSync, writeFileSync } from 'node:fs';

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/**
 * Expo has the page load at start whatever two on-demand chunks share, though the first screen uses
 * none of it. This leaves only its address, for mobile/device/chunks.web.js to fetch later.
 */
export function postponeSharedCode(page) {
  const html = readFileSync(page, 'utf8');
  if (!SHARED_SCRIPT.test(html)) throw new Error(`${page} names no shared chunk.`);
  writeFileSync(page, html.replace(SHARED_SCRIPT, '<data id="shared-code" value="$1"></data>'));
}
