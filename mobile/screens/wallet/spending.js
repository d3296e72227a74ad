import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { useMe } from '../../api/session';
import { Button, ErrorNotice, Notice, Text } from '../../components';
import { openScreen } from '../../navigation/open';

/** Adds to a form's schema the rule that depends on the balance, shown beside `field`. */
export const withObstacle = (schema, field, obstacleOf) =>
  schema.extend({
    [field]: schema.shape[field].superRefine((value, context) => {
      const message = obstacleOf(value);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });

/** The end of a form that spends points. Offline or with no phone, only the button is held back. */
export function SpendButton({ form, title }) {
  const { t } = useTranslation();
  const online = useOnline();
  const needsPhone = useMe().data?.phoneVerified === false;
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
      <Button title={title} disabled={!online} busy={form.busy} onPress={form.submit} />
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
