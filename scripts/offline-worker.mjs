import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Adds sw.js to a web build. It serves the page and the build's files, and nothing of the API. */
export async function writeOfflineWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'favicon.ico', '{_expo,assets}/**/*'],
    // The map and celebrations are of no use without the server. The list also replaces Workbox's own, which
    // would leave out the pictures under assets/node_modules.
    globIgnores: ['**/animatedParts-*.js'],
    dontCacheBustURLsMatching: /^(?:_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: 'index.html',
    // A path with a dot is a file, and not a screen.
    navigateFallbackDenylist: [/^[^?]*\./],
    // A fetch of /app/ must reach the server, since that is how a page learns of a deploy.
    directoryIndex: null,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
