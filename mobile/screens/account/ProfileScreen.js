import { useTranslation } from 'react-i18next';
import { GENDERS } from '../../../rules/choices.js';
import { profileForm } from '../../../rules/forms/account.js';
import { isBlank } from '../../../rules/forms/fields.js';
import { PROFILE_FIELDS } from '../../../rules/points.js';
import { dubaiDay } from '../../../rules/time.js';
import { useSaveProfile } from '../../api/account';
import { useOutlook } from '../../api/rewards';
import { useMe } from '../../api/session';
import { Card, ListRow, ProgressBar, toast } from '../../components';
import { DateField, SelectField, TextField, useForm } from '../../components/forms';
import { FormScreen, LoadingScreen } from '../../components/frames';
import { serverNow } from '../../stores/clock';
import { EmailProof } from './sign-in/EmailProof';

const fieldsOf = (user) =>
  Object.fromEntries(PROFILE_FIELDS.map((field) => [field, user[field] ?? '']));

export default function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  if (!me.data) return <LoadingScreen title={t('account.profile.title')} query={me} />;
  return <ProfileForm me={me.data} />;
}

function ProfileForm({ me }) {
  const { t } = useTranslation();
  const save = useSaveProfile();
  const form = useForm({
    schema: profileForm,
    initialValues: fieldsOf(me),
    editing: me,
    onSubmit: (profile) => save.mutateAsync(profile).then(() => toast(t('common.saved'))),
  });
  const field = (name) => ({ form, name, label: t(`account.profile.${name}`) });
  const typedEmail = profileForm.shape.email.safeParse(form.values.email).data;
  const isProved = Boolean(typedEmail) && typedEmail === me.provedEmail;

  const strayEmail = isBlank(form.values.email) && me.phone && me.provedEmail;
  const emailHint = isProved
    ? t('account.email.proved')
    : strayEmail && t(`account.email.${me.email ? 'emptied' : 'hidden'}`, { email: strayEmail });

  return (
    <FormScreen title={t('account.profile.title')} form={form} action={t('common.save')}>
      <Meter values={form.values} />
      <TextField {...field('name')} autoComplete="name" />
      <TextField {...field('email')} kind="email" hint={emailHint} />
      {typedEmail && typedEmail === me.email && !isProved && <EmailProof me={me} />}
      <DateField {...field('birthday')} max={dubaiDay(serverNow())} />
      <SelectField
        {...field('gender')}
        options={GENDERS.map((value) => ({ value, label: t(`account.profile.genders.${value}`) }))}
      />
    </FormScreen>
  );
}

function Meter({ values }) {
  const { t } = useTranslation();
  const outlook = useOutlook().data;
  const total = PROFILE_FIELDS.length;
  const filled = PROFILE_FIELDS.filter((field) => !isBlank(values[field])).length;
  const earned = outlook?.bonuses.find(({ type }) => type === 'profile');
  const offered = outlook?.steps.find(
    ({ key, done, points }) => key === 'profile' && !done && points,
  );
  const bonus = earned ?? offered;
  const complete = filled === total && !offered;
  return (
    <Card>
      <ListRow
        icon={complete ? 'checkmark-circle' : 'sparkles'}
        tone={complete ? 'good' : 'points'}
        title={t(`account.profile.${complete ? 'complete' : 'filled'}`, { filled, total })}
        detail={
          bonus && t(`account.profile.${earned ? 'earned' : 'offer'}`, { points: bonus.points })
        }
      />
      <ProgressBar value={filled / total} label={t('account.profile.meter')} />
    </Card>
  );
}
