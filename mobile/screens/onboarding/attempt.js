import { t } from 'i18next';
import { create } from 'zustand';
import { useWrite } from '../../api/hooks';
import { fromThisDevice, startSession } from '../../api/session';
import { toast } from '../../components';
import { currentLanguage } from '../../stores/language';

/** Whom the code went to ({phone} or {email}), kept out of the address bar. */
export const useAttempt = create(() => ({ recipient: null, referralCode: '', afterLaunch: false }));

const request = (phoneRoute, choices) => (data) => ({
  url: data.email ? '/auth/email' : phoneRoute,
  data: fromThisDevice({ ...data, ...choices, locale: currentLanguage() }),
});

const OPTIONS = { refresh: false, repeatable: true };

export const useSendCode = () => useWrite(request('/auth/otp/request'), OPTIONS);

export const useSignIn = () =>
  useWrite(request('/auth/otp/verify', { skipRefusedReferral: true }), {
    ...OPTIONS,
    onSuccess(reply) {
      startSession(reply);
      useAttempt.setState(useAttempt.getInitialState());
      if (reply.referralRefusal)
        toast(t('onboarding.referral.skipped'), { icon: 'information-circle' });
    },
  });
