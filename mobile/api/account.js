import { t } from 'i18next';
import { useLanguageStore } from '../stores/language';
import { useSession } from '../stores/session';
import { forgetShopper } from './cache';
import { useRead, useWrite } from './hooks';
import { fromThisDevice, startSession } from './session';

export const useSaveProfile = () => useWrite((data) => ({ method: 'patch', url: '/me', data }));

/** Sends {phone, code} or {email, code}. */
export const useProveContact = (options) =>
  useWrite(
    (data) => ({ url: data.phone ? '/me/phone' : '/me/email', data: fromThisDevice(data) }),
    options,
  );

/** Leaves this account for the one that {phone, code} proves. The token moves with the shopper. */
export const useSwitchAccount = () =>
  useWrite((data) => ({ url: '/me/switch', data: fromThisDevice(data) }), {
    repeatable: true,
    onSuccess(user) {
      const { token } = useSession.getState();
      forgetShopper();
      // The same person goes on reading, so the language on show stays.
      useLanguageStore.setState({ isChosen: true });
      startSession({ token, user });
    },
  });

export const useRemoveSignInEmail = () =>
  useWrite(() => ({ method: 'delete', url: '/me/email', label: t('account.signIn.email.action') }));

export const useSignOutOthers = () =>
  useWrite(() => ({
    url: '/auth/sign-out-others',
    data: fromThisDevice(),
    label: t('account.signIn.others.action'),
  }));

export const useDeletionPreview = () => useRead('/me/deletion');

export const useDeleteAccount = () =>
  useWrite(() => ({ method: 'delete', url: '/me' }), { onSuccess: forgetShopper });
