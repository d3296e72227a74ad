import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequestForm } from '../../../rules/forms/account.js';
import { BONUS_POINTS } from '../../../rules/points.js';
import { useMe } from '../../api/session';
import { Button, EmptyState, Screen, toast } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { formatPhone } from '../../utils/format';
import { useSendCode } from '../onboarding/attempt';
import { SendButton, Step } from '../onboarding/Step';
import { ProveCode } from './ProveCode';

export default function VerifyPhoneScreen({ navigation }) {
  const { t } = useTranslation();
  const verified = useMe().data?.phone;
  const sendCode = useSendCode();
  const [recipient, setRecipient] = useState(null);
  const form = useForm({
    schema: codeRequestForm,
    initialValues: { phone: '' },
    guard: false,
    onSubmit: ({ phone }) => sendCode.mutateAsync({ phone }).then(() => setRecipient({ phone })),
  });

  function finish() {
    toast(t('account.phone.done'));
    navigation.goBack();
  }

  if (recipient) {
    return (
      <Step
        number={2}
        title={t('onboarding.code.title')}
        text={t('onboarding.code.sentTo', { recipient: formatPhone(recipient.phone) })}
      >
        <ProveCode recipient={recipient} onProved={finish} />
        <Button
          small
          kind="plain"
          title={t('account.phone.change')}
          onPress={() => setRecipient(null)}
        />
      </Step>
    );
  }
  if (verified) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle"
          tone="good"
          title={t('account.phone.done')}
          text={formatPhone(verified)}
        />
      </Screen>
    );
  }
  return (
    <Step
      number={1}
      title={t('account.phone.title')}
      text={t('account.phone.why', { points: BONUS_POINTS.phone })}
    >
      <TextField
        form={form}
        name="phone"
        kind="phone"
        icon="call-outline"
        label={t('onboarding.signIn.phone')}
        placeholder="050 123 4567"
        onSubmitEditing={form.submit}
      />
      <SendButton form={form} title={t('onboarding.signIn.send')} />
    </Step>
  );
}
