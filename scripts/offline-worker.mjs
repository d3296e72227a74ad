import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Adds sw.js to a web build. It keeps the build's own files and nothing of the API. The page always
 * comes from the server when that answers, so a new build shows at the next load.
 */
export async function writeOfflineWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'favicon.ico', '{_expo,assets}/**/*'],
    // These are of no use without the server. The list also replaces Workbox's own, which
    // would leave out the pictures under assets/node_modules.
    globIgnores: ['**/{staffScreens,animatedParts}-*.js'],
    dontCacheBustURLsMatching: /^(?:_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
