import { useSignedIn } from '../stores/session';
import { forgetShopper } from './cache';
import { usePaged, useRead, useWrite } from './hooks';
import { signOut, startSession } from './session';

export const useSaveProfile = () => useWrite((data) => ({ method: 'patch', url: '/me', data }));

/** Sends {phone, code} or {email, code}. */
export const useProveContact = () =>
  useWrite((data) => ({ url: data.phone ? '/me/phone' : '/me/email', data }));

/** Leaves this account for the one that {phone, code} signs in to. */
export const useSwitchAccount = () =>
  useWrite((data) => ({ url: '/auth/otp/verify', data }), {
    refresh: false,
    onSuccess(session) {
      signOut();
      startSession(session);
    },
  });

export const useDeletionPreview = () => useRead('/me/deletion');

export const useDeleteAccount = () =>
  useWrite(() => ({ method: 'delete', url: '/me' }), { onSuccess: forgetShopper });

export const useInbox = () => usePaged('/notifications');

export const useUnreadCount = () =>
  useRead('/notifications', { enabled: useSignedIn() }).data?.unread ?? 0;

export const useMarkRead = () =>
  useWrite((upToSeq) => ({ url: '/notifications/read', data: { upToSeq } }));
