import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emailSignInForm, phoneSignInForm } from '../../../rules/forms/account.js';
import { BONUS_POINTS } from '../../../rules/points.js';
import { WELCOME_DISCOUNT } from '../../../rules/pricing.js';
import { useShop } from '../../api/session';
import { Button, Chip, Notice, Row } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { serverNow } from '../../stores/clock';
import { formatPercent } from '../../utils/format';
import { useAttempt, useSendCode } from './attempt';
import { DemoAccounts } from './DemoAccounts';
import { ReferralField, SendButton, Step } from './Step';

const METHODS = {
  phone: {
    schema: phoneSignInForm.omit({ code: true }),
    icon: 'call-outline',
    example: '050 123 4567',
    other: 'email',
  },
  email: {
    schema: emailSignInForm,
    icon: 'mail-outline',
    example: 'name@example.com',
    other: 'phone',
  },
};

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: shop } = useShop();
  const [method, setMethod] = useState('phone');
  const [referred, setReferred] = useState(false);
  const { schema, icon, example, other } = METHODS[method];
  const sendCode = useSendCode();

  const form = useForm({
    schema,
    initialValues: { phone: '', email: '', referralCode: '' },
    guard: false,
    async onSubmit(values) {
      const recipient = { [method]: values[method] };
      await sendCode.mutateAsync(recipient);
      useAttempt.setState({ recipient, referralCode: values.referralCode ?? '' });
      navigation.navigate('SignInCode');
    },
  });

  function switchMethod() {
    form.reset(form.values);
    setMethod(other);
  }

  return (
    <Step number={1} title={t('onboarding.signIn.title')} text={t('onboarding.signIn.text')}>
      {shop && <WelcomeGift shop={shop} method={method} />}
      <TextField
        key={method}
        form={form}
        name={method}
        kind={method}
        icon={icon}
        label={t(`onboarding.signIn.${method}`)}
        hint={method === 'email' && t('onboarding.signIn.emailHint')}
        placeholder={example}
        onSubmitEditing={form.submit}
      />
      {referred ? (
        <ReferralField form={form} autoFocus />
      ) : (
        <Row>
          <Chip
            icon="gift-outline"
            label={t('onboarding.referral.ask')}
            onPress={() => setReferred(true)}
          />
        </Row>
      )}
      <SendButton form={form} title={t('onboarding.signIn.send')} />
      <Button
        small
        kind="plain"
        title={t(`onboarding.signIn.use.${other}`)}
        onPress={switchMethod}
      />
      {shop?.demo && <DemoAccounts demo={shop.demo} />}
    </Step>
  );
}

function WelcomeGift({ shop, method }) {
  const { t } = useTranslation();
  const { afterLaunch } = useAttempt();
  const launching = !afterLaunch && serverNow() < new Date(shop.launchPeriodEndsAt);
  const points =
    BONUS_POINTS.install +
    (method === 'phone' ? BONUS_POINTS.phone : 0) +
    (launching ? BONUS_POINTS.signup : 0);
  return (
    <Notice
      tone="points"
      title={t('onboarding.gift.title', { points })}
      text={t('onboarding.gift.text', {
        percent: formatPercent(WELCOME_DISCOUNT.percent),
        cap: WELCOME_DISCOUNT.capAed,
      })}
    />
  );
}
