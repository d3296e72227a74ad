/** Fetches, once, what the on-demand chunks share. The development server makes no such file. */
export async function loadSharedCode() {
  const address = document.getElementById('shared-code')?.value;
  if (address) await globalThis[`${globalThis.__METRO_GLOBAL_PREFIX__}__loadBundleAsync`](address);
}
