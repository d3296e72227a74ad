import { useTranslation } from 'react-i18next';
import { phoneProofForm } from '../../../rules/forms/account.js';
import { useProveContact, useSwitchAccount } from '../../api/account';
import { useShop } from '../../api/session';
import { Button, ErrorNotice, Notice } from '../../components';
import { CodeField, ResendCode, useForm } from '../../components/forms';
import { useSendCode } from '../onboarding/attempt';
import { SendButton } from '../onboarding/Step';

const codeForm = phoneProofForm.pick({ code: true });

/** Takes the code that went to `recipient`, {phone} or {email}, and adds that to the account. */
export function ProveCode({ recipient, onProved }) {
  const { t } = useTranslation();
  const demo = useShop().data?.demo;
  const sendCode = useSendCode();
  const prove = useProveContact();
  const switchAccount = useSwitchAccount();
  const form = useForm({
    schema: codeForm,
    initialValues: { code: '' },
    guard: false,
    onSubmit: ({ code }) => prove.mutateAsync({ ...recipient, code }).then(onProved),
  });

  return (
    <>
      <CodeField form={form} label={t('account.code')} />
      {form.error?.code === 'phone_taken' ? (
        <>
          <Notice
            role="alert"
            title={t('errors.phone_taken')}
            text={t('account.phone.takenText')}
          />
          <ErrorNotice error={switchAccount.error} />
          <Button
            title={t('account.phone.switch')}
            busy={switchAccount.isPending}
            onPress={() => switchAccount.mutate(prove.variables)}
          />
        </>
      ) : (
        <SendButton form={form} title={t('account.verify')} />
      )}
      <ResendCode write={sendCode} input={recipient} onSent={() => form.reset()} />
      {demo && <Notice text={t('onboarding.demo.code', { code: demo.code })} />}
    </>
  );
}
