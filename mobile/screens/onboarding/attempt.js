import { create } from 'zustand';
import { useWrite } from '../../api/hooks';
import { startSession } from '../../api/session';
import { currentLanguage } from '../../stores/language';

/** Whom the code went to ({phone} or {email}), kept out of the address bar. */
export const useAttempt = create(() => ({ recipient: null, referralCode: '', afterLaunch: false }));

const request = (phoneRoute) => (data) => ({
  url: data.email ? '/auth/email' : phoneRoute,
  data: { ...data, locale: currentLanguage() },
});

export const useSendCode = () => useWrite(request('/auth/otp/request'), { refresh: false });

export const useSignIn = () =>
  useWrite(request('/auth/otp/verify'), {
    refresh: false,
    onSuccess(reply) {
      startSession(reply);
      useAttempt.setState(useAttempt.getInitialState());
    },
  });
