/** Lets the web app open with no network. Browsers allow it on https and on localhost only. */
export function keepAppOffline() {
  if (__DEV__) return;
  navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).catch(console.warn);
}
