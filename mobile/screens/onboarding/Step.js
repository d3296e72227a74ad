import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Pill, Screen, Stack, Text } from '../../components';
import { TextField } from '../../components/forms';
import { space } from '../../theme';

const STEPS = 2;

/** The frame of both steps of signing in. */
export function Step({ number, title, text, children }) {
  const { t } = useTranslation();
  return (
    <Screen actions={<Pill tone="brand" label={t('onboarding.step', { number, total: STEPS })} />}>
      <Stack gap={space.xs} style={{ marginVertical: space.sm }}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="quiet">{text}</Text>
      </Stack>
      {children}
    </Screen>
  );
}

export function ReferralField({ form, ...input }) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="referralCode"
      kind="code"
      icon="gift-outline"
      label={t('onboarding.referral.label')}
      optional
      onSubmitEditing={form.submit}
      {...input}
    />
  );
}

/** Sends a form, and offers to try again after the server gave no answer. */
export function SendButton({ form, title }) {
  const { t } = useTranslation();
  const unanswered = ['write_unknown', 'network'].includes(form.error?.code);
  return (
    <>
      <ErrorNotice error={form.error} />
      <Button
        title={unanswered ? t('common.retry') : title}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
