import { useTranslation } from 'react-i18next';
import { phoneProofForm } from '../../../../rules/forms/account.js';
import { useProveContact, useSwitchAccount } from '../../../api/account';
import { useMe, useShop } from '../../../api/session';
import { Button, ErrorNotice, Notice } from '../../../components';
import { CodeField, ResendCode, useForm } from '../../../components/forms';
import { useSendCode } from '../../onboarding/attempt';
import { SendButton } from '../../onboarding/Step';

const codeForm = phoneProofForm.pick({ code: true });

/** Takes the code that went to `recipient`, {phone} or {email}, and adds that to the account. */
export function ProveCode({ recipient, onProved }) {
  const { t } = useTranslation();
  const demo = useShop().data?.demo;
  const me = useMe().data;
  const sendCode = useSendCode();
  const prove = useProveContact();
  const proveAnyway = useProveContact({ onSuccess: onProved });
  const switchAccount = useSwitchAccount();
  const form = useForm({
    schema: codeForm,
    initialValues: { code: '' },
    guard: false,
    onSubmit: ({ code }) =>
      prove.mutateAsync({ ...recipient, code, warnIfReused: true }).then(onProved),
  });

  // A refusal that the shopper may go past, with the code that was just accepted.
  const offers = {
    phone_taken: !me?.phone && {
      text: () => t('account.phone.takenText', { email: me?.provedEmail ?? '' }),
      action: t('account.phone.switch'),
      write: switchAccount,
    },
    phone_reused: {
      text: ({ pointsLost }) => t('account.phone.reusedText', { points: pointsLost }),
      action: t('account.phone.anyway'),
      write: proveAnyway,
    },
  };
  const offer = offers[form.error?.code];

  return (
    <>
      <CodeField form={form} label={t('account.code')} />
      {offer ? (
        <>
          <Notice
            role="alert"
            title={t(`errors.${form.error.code}`)}
            text={offer.text(form.error.values)}
          />
          <ErrorNotice error={offer.write.error} />
          <Button
            commits
            title={offer.action}
            busy={offer.write.isPending}
            onPress={() => offer.write.mutate({ ...recipient, code: prove.variables.code })}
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
