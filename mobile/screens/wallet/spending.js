import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { useKnownStanding } from '../../api/rewards';
import { useMe } from '../../api/session';
import { Button, ErrorNotice, Notice, Text, confirm } from '../../components';
import { SuspensionNotice } from '../../components/rewards/SuspensionNotice';
import { openScreen } from '../../navigation/open';

/** Adds to a form's schema the rule that depends on the balance, shown beside `field`. */
export const withObstacle = (schema, field, obstacleOf) =>
  schema.extend({
    [field]: schema.shape[field].superRefine((value, context) => {
      const message = obstacleOf(value);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });

/**
 * The end of a form that spends points, which first asks its `question`, if it has one. Offline,
 * suspended or with no phone, only the button is held back.
 */
export function SpendButton({ form, title, question }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isSuspended = Boolean(useKnownStanding().data?.suspension);
  const needsPhone = useMe().data?.phoneVerified === false;

  async function submit() {
    if (!question || (await confirm(question))) form.submit();
  }

  if (isSuspended) return <SuspensionNotice />;
  if (needsPhone) {
    return (
      <>
        <Notice icon="call" text={t('wallet.needsPhone')} />
        <Button title={t('wallet.verifyPhone')} onPress={() => openScreen('VerifyPhone')} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={form.error} />
      <Button commits title={title} disabled={!online} busy={form.busy} onPress={submit} />
      {!online && (
        <Text variant="caption" color="quiet" align="center">
          {t('wallet.offline')}
        </Text>
      )}
    </>
  );
}

/** Fills an amount field with the most that the balance allows. */
export function AllButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      small
      kind="plain"
      title={t('wallet.all')}
      onPress={onPress}
      style={{ paddingHorizontal: 0 }}
    />
  );
}
