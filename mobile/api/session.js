import { MINUTE_MS } from '../../rules/time.js';
import { showLanguage } from '../i18n';
import { forgetArrival } from '../stores/arrival';
import { useSession, useSignedIn } from '../stores/session';
import { forgetShopper, queryClient, refreshQueries } from './cache';
import { api } from './client';
import { useRead } from './hooks';

/** The delivery fee, the launch period, the running campaigns and, in the demo, its shortcuts. */
export const useShop = () => useRead('/shop', { staleTime: MINUTE_MS / 4 });

export const useMe = () => useRead('/me', { staleTime: MINUTE_MS / 4, enabled: useSignedIn() });

/** Opens the app with the reply of a sign-in route. */
export function startSession({ token, user }) {
  useSession.setState({ token });
  refreshQueries();
  queryClient.setQueryData(['/me', {}], user);
  forgetArrival();
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export function signOut() {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  api.post('/auth/sign-out', {}, { headers }).catch(() => {});
  return forgetShopper();
}

/** The account's language only words its texts and emails, so failing to save it stops nothing. */
export function switchLanguage(locale) {
  if (useSession.getState().token) api.patch('/me', { locale }).catch(() => {});
  return showLanguage(locale);
}
