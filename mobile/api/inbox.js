import { useSignedIn } from '../stores/session';
import { usePaged, useRead, useWrite } from './hooks';

export const useInbox = () => usePaged('/notifications');

/** The first page, which the Notifier keeps current. */
export const useLatestMessages = (options) =>
  useRead('/notifications', { enabled: useSignedIn(), ...options });

export const useMarkRead = () =>
  useWrite((upToSeq) => ({ url: '/notifications/read', data: { upToSeq } }), { repeatable: true });
