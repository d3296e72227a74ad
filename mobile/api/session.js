import { noop } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import { MINUTE_MS } from '../../rules/time.js';
import { showLanguage } from '../i18n';
import { forgetArrival } from '../stores/arrival';
import { useDevice } from '../stores/device';
import { currentLanguage, useLanguageStore } from '../stores/language';
import { useSession, useSignedIn } from '../stores/session';
import { forgetShopper, queryClient, refreshQueries } from './cache';
import { api } from './client';
import { useRead } from './hooks';
import { settleBeforeSignOut } from './writes';

/** The terms, the delivery fee, the launch period, the campaigns and, in the demo, its shortcuts. */
export const useShop = () => useRead('/shop', { staleTime: MINUTE_MS / 4 });

export const useMe = () => useRead('/me', { staleTime: MINUTE_MS / 4, enabled: useSignedIn() });

/** The body of a request that asks for a code or proves one. */
export function fromThisDevice(data) {
  if (!useDevice.getState().deviceKey)
    useDevice.setState({ deviceKey: getRandomValues(new Uint8Array(16)).join('-') });
  return { ...data, ...useDevice.getState() };
}

/** The account's language only words its texts and emails, so failing to save it stops nothing. */
const saveLanguage = (locale) => api.patch('/me', { locale }).catch(noop);

/** The account's language is shown, unless one was chosen on the way to this sign-in. */
function agreeOnLanguage({ locale }) {
  const { isChosen } = useLanguageStore.getState();
  useLanguageStore.setState({ isChosen: false });
  if (locale === currentLanguage()) return;
  if (isChosen) saveLanguage(currentLanguage());
  else showLanguage(locale).catch(noop);
}

/** Opens the app with the reply of a sign-in route. What a guest had open stays open. */
export function startSession({ token, user }) {
  useSession.setState({ token });
  refreshQueries();
  queryClient.setQueryData(['/me', {}], user);
  forgetArrival();
  agreeOnLanguage(user);
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export function signOut() {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  settleBeforeSignOut(headers)
    .then(() => api.post('/auth/sign-out', {}, { headers }))
    .catch(noop);
  return forgetShopper();
}

export function switchLanguage(locale) {
  if (useSession.getState().token) saveLanguage(locale);
  else useLanguageStore.setState({ isChosen: true });
  return showLanguage(locale);
}
