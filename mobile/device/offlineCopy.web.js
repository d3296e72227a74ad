/** Lets the web app open with no network. Browsers allow it on https and on localhost only. */
export function keepAppOffline() {
  if (__DEV__) return;
  navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).catch(console.warn);
}

export const isOfflineCopy = () => Boolean(navigator.serviceWorker?.controller);

/** Makes the next load come from the server. */
export async function dropOfflineCopy() {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
}
