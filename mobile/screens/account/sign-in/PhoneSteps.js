import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequestForm } from '../../../../rules/forms/account.js';
import { Button, toast } from '../../../components';
import { TextField, useForm } from '../../../components/forms';
import { formatPhone } from '../../../utils/format';
import { useSendCode } from '../../onboarding/attempt';
import { SendButton, Step } from '../../onboarding/Step';
import { ProveCode } from './ProveCode';

/** Asks for a number and its code, gives it to the account, and goes back saying `done`. */
export function PhoneSteps({ title, text, label, done }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendCode = useSendCode();
  const [recipient, setRecipient] = useState(null);
  const form = useForm({
    schema: codeRequestForm,
    initialValues: { phone: '' },
    guard: false,
    onSubmit: ({ phone }) => sendCode.mutateAsync({ phone }).then(() => setRecipient({ phone })),
  });

  function finish() {
    toast(done);
    if (navigation.isFocused()) navigation.goBack();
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
  return (
    <Step number={1} title={title} text={text}>
      <TextField
        form={form}
        name="phone"
        kind="phone"
        icon="call-outline"
        label={label}
        placeholder="050 123 4567"
        onSubmitEditing={form.submit}
      />
      <SendButton form={form} title={t('onboarding.signIn.send')} />
    </Step>
  );
}
