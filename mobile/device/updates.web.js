import { isWriting } from '../api/client';
import { dropOfflineCopy, isOfflineCopy } from './offlineCopy.web';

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

/** A page that came from the service worker may be from before a deploy. */
export function renewOfflineCopy() {
  if (isOfflineCopy()) renewIfOutdated();
}
