import { useTranslation } from 'react-i18next';
import { referralForm } from '../../../rules/forms/account.js';
import { useEnterReferral } from '../../api/rewards';
import { Button, Card, ErrorNotice } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { useArrival } from '../../stores/arrival';

export function FriendsCodeForm() {
  const { t } = useTranslation();
  const enter = useEnterReferral();
  const form = useForm({
    schema: referralForm,
    initialValues: { referralCode: useArrival().referralCode ?? '' },
    guard: false,
    onSubmit: (code) => enter.mutateAsync(code),
  });
  return (
    <Card>
      <TextField
        form={form}
        name="referralCode"
        kind="code"
        icon="ticket-outline"
        label={t('rewards.referral.enter.label')}
        hint={t('rewards.referral.enter.hint')}
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
      <Button
        small
        commits
        kind="secondary"
        title={t('rewards.referral.enter.action')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
}
