import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { phoneSignInForm } from '../../../rules/forms/account.js';
import { useShop } from '../../api/session';
import { Notice } from '../../components';
import { CodeField, ResendCode, useForm } from '../../components/forms';
import { formatPhone, ltr } from '../../utils/format';
import { useAttempt, useSendCode, useSignIn } from './attempt';
import { ReferralField, SendButton, Step } from './Step';

const codeForm = phoneSignInForm.pick({ code: true, referralCode: true });

export default function SignInCodeScreen({ navigation }) {
  const [attempt] = useState(useAttempt.getState);

  // A reloaded page no longer knows whom the code went to.
  useEffect(() => {
    if (!attempt.recipient) navigation.replace('SignIn');
  }, [attempt, navigation]);

  return attempt.recipient && <CodeStep {...attempt} />;
}

function CodeStep({ recipient, referralCode, afterLaunch }) {
  const { t } = useTranslation();
  const demo = useShop().data?.demo;
  const sendCode = useSendCode();
  const signIn = useSignIn();

  const form = useForm({
    schema: codeForm,
    initialValues: { code: '', referralCode },
    guard: false,
    onSubmit: (values) =>
      signIn.mutateAsync({ ...recipient, ...values, ...(afterLaunch && { afterLaunch }) }),
  });

  const shownRecipient = recipient.phone ? formatPhone(recipient.phone) : ltr(recipient.email);

  return (
    <Step
      number={2}
      title={t('onboarding.code.title')}
      text={t('onboarding.code.sentTo', { recipient: shownRecipient })}
    >
      <CodeField form={form} label={t('onboarding.code.label')} />
      {referralCode !== '' && <ReferralField form={form} />}
      <SendButton form={form} title={t('onboarding.code.verify')} />
      <ResendCode
        write={sendCode}
        input={recipient}
        onSent={() => form.reset({ ...form.values, code: '' })}
      />
      {demo && <Notice text={t('onboarding.demo.code', { code: demo.code })} />}
    </Step>
  );
}
