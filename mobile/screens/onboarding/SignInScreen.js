import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emailSignInForm, phoneSignInForm } from '../../../rules/forms/account.js';
import { useShop } from '../../api/session';
import { Button, Chip, Notice, Row, Stack, Text } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { useArrival } from '../../stores/arrival';
import { serverNow } from '../../stores/clock';
import { formatPercent } from '../../utils/format';
import { PageLinks } from '../account/PageLinks';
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
  const { referralCode } = useArrival();
  const [hasCode, setHasCode] = useState(false);
  const { schema, icon, example, other } = METHODS[method];
  const sendCode = useSendCode();

  const form = useForm({
    schema,
    initialValues: { phone: '', email: '', referralCode },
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
      {hasCode || referralCode ? (
        <ReferralField
          form={form}
          autoFocus={hasCode}
          hint={
            !hasCode &&
            form.values.referralCode === referralCode &&
            t('onboarding.referral.fromLink')
          }
        />
      ) : (
        <Row>
          <Chip
            icon="gift-outline"
            label={t('onboarding.referral.ask')}
            onPress={() => setHasCode(true)}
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
      <Stack gap={0}>
        <Text variant="caption" color="quiet" align="center">
          {t('onboarding.agree')}
        </Text>
        <PageLinks />
      </Stack>
      {shop?.demo && <DemoAccounts demo={shop.demo} />}
    </Step>
  );
}

function WelcomeGift({ shop, method }) {
  const { t } = useTranslation();
  const { afterLaunch } = useAttempt();
  const launching = !afterLaunch && serverNow() < new Date(shop.launchPeriodEndsAt);
  const { bonuses, welcomeDiscount } = shop.terms;
  const points =
    bonuses.install + (method === 'phone' ? bonuses.phone : 0) + (launching ? bonuses.signup : 0);
  const hasDiscount = welcomeDiscount.percent > 0 && Number(welcomeDiscount.capAed) > 0;
  if (points === 0 && !hasDiscount) return null;
  const discount = { percent: formatPercent(welcomeDiscount.percent), cap: welcomeDiscount.capAed };
  return (
    <Notice
      tone="points"
      title={points > 0 && t('onboarding.gift.title', { points })}
      text={hasDiscount && t(`onboarding.gift.${points > 0 ? 'text' : 'discount'}`, discount)}
    />
  );
}
