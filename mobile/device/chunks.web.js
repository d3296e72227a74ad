import { isWriting } from '../api/client';
import { dropOfflineCopy } from './offlineCopy.web';

// Expo's loader, which import() also calls.
const loadScript = (address) =>
  globalThis[`${globalThis.__METRO_GLOBAL_PREFIX__}__loadBundleAsync`](address);

/** Fetches, once, what the on-demand chunks share. The development server makes no such file. */
export async function loadSharedCode() {
  const address = document.getElementById('shared-code')?.value;
  if (address) await loadScript(address);
}

/** Whether a chunk failed to arrive, and did not arrive and then throw. */
export const isFetchFailure = ({ name }) => name === 'AsyncRequireError';

/** Whether the server now has another build than the one that this page runs. */
async function isOutdated() {
  const reply = await fetch('/app/').catch(() => null);
  if (!reply?.ok) return false;
  const page = await reply.text();
  const ours = [...document.body.querySelectorAll('script[src^="/app/"]')];
  return ours.some((script) => !page.includes(script.getAttribute('src')));
}

const edited = new WeakSet();
document.addEventListener('input', ({ target }) => edited.add(target), { capture: true });

/** Fields of the screens beneath count too, as they stay in the page. */
function holdsTypedText() {
  const fields = [...document.querySelectorAll('input, textarea, select')];
  return fields.some((field) => edited.has(field) && field.value);
}

/** Tells whether the page is from before a deploy, and then reloads it if nothing would be lost. */
export async function renewIfOutdated() {
  if (!(await isOutdated())) return false;
  await dropOfflineCopy();
  if (!isWriting() && !holdsTypedText()) location.reload();
  return true;
}
